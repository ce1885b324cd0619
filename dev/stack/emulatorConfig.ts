import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOST, type StackAddress } from './addresses';
import { localPath, ROOT } from './paths';

/** Written at the root, because the CLI reads nothing above its config's folder. */
export async function writeEmulatorConfig({ ports }: StackAddress): Promise<string> {
  const release = JSON.parse(await readFile(join(ROOT, 'firebase.json'), 'utf8'));
  const [{ runtime }] = [release.functions].flat();
  const at = (port: number) => ({ host: HOST, port });
  const config = {
    firestore: release.firestore,
    functions: { source: 'dev/functions', runtime },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: ports.firestoreSocket },
      functions: at(ports.functions),
      hub: at(ports.hub),
      logging: at(ports.logging),
      eventarc: at(ports.eventarc),
      tasks: at(ports.tasks),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  const file = join(ROOT, `firebase.local-${ports.web}.json`);
  await writeFile(file, JSON.stringify(config, null, 2));
  return file;
}

/** Variables that keep the CLI off the network, and away from the developer's Firebase login. */
export async function offlineCliEnv(stack: StackAddress): Promise<Record<string, string>> {
  const home = localPath(stack, 'cli');
  await mkdir(join(home, 'configstore'), { recursive: true });
  // The CLI asks for its message of the day unless it has a fresh one.
  await writeFile(
    join(home, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    XDG_CONFIG_HOME: home,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    // In seconds. The default of 10 is too few while the preview is building.
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  };
}
