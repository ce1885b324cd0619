import type { CallName } from '../../domain/calls/contract';
import { createCallable, type Callable } from './handlers/callable';
import { CALL_HANDLERS } from './handlers/callHandlers';
import { createTriggers } from './handlers/triggers';
import { createContext, type ContextOptions } from './helpers/context';
import type { Ports } from './ports';

export type Backend = Record<CallName, Callable>;

/** Every Cloud Function, by name. An entry point exports the whole object. */
export function createBackend(ports: Ports, options?: ContextOptions): Backend {
  const context = createContext(ports, options);
  const names = Object.keys(CALL_HANDLERS) as CallName[];
  const callables = names.map(name => [name, createCallable(context, name)]);
  return { ...Object.fromEntries(callables), ...createTriggers(context) };
}
