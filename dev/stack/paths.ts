import { join } from 'node:path';
import type { StackAddress } from './addresses';

export const ROOT = join(__dirname, '../..');

/** A place in the stack's own folder, `.local/<first port>/`. */
export const localPath = (stack: StackAddress, ...parts: string[]): string =>
  join(ROOT, '.local', String(stack.ports.web), ...parts);
