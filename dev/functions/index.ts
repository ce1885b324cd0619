import { createBackend } from '../../functions/src/createBackend';
import { currentStack } from '../stack/environment';
import { standInPorts } from '../standIns/serverPorts';
import { createBaselines } from './baselines';

const ports = standInPorts(currentStack());

export const backend = { ...createBackend(ports), ...createBaselines(ports) };
