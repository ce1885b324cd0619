import { createBackend } from './createBackend';
import { releasePorts } from './releasePorts';

// Firebase names each function after its key here. A default export would prefix them all.
export = createBackend(releasePorts);
