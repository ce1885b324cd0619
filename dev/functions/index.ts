import { createBackend } from '../../functions/src/createBackend';
import { currentStack } from '../stack/environment';
import { standInPorts } from '../standIns/serverPorts';

export const backend = createBackend(standInPorts(currentStack()));
