import { HOST } from '../../dev/stack/addresses';
import { currentStack, webOrigin } from '../../dev/stack/environment';
import { FUNCTIONS_REGION } from '../../domain/calls/contract';

async function send(method, url, body?) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`${method} ${url} answered ${response.status}.`);
}

export function emptyDatabase() {
  const { projectId, ports } = currentStack();
  const project = `http://${HOST}:${ports.firestore}/emulator/v1/projects/${projectId}`;
  return send('DELETE', `${project}/databases/(default)/documents`);
}

/** Sets how far the server's clock is ahead of real time. */
export const moveClock = offset =>
  send('POST', `${webOrigin(currentStack())}/stand-ins/clock`, { offset });

/** The emulator runs no schedule, but serves each scheduled function over HTTP. */
export function runScheduledFunction(name) {
  const { projectId, ports } = currentStack();
  return send(
    'POST',
    `http://${HOST}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${name}-0`,
    {},
  );
}
