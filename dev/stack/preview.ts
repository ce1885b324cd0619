import type { Server } from 'node:http';
import { join } from 'node:path';
import express, { type RequestHandler } from 'express';
import type { StackAddress } from './addresses';
import { runTool } from './command';
import { localPath, ROOT } from './paths';
import { SetupError } from './setupError';

const VITE_CONFIG = join(ROOT, 'dev/web/vite.config.mts');

/** The preview from source, with hot reload over a socket on `server`. */
export async function livePreview(server: Server): Promise<RequestHandler> {
  const { createServer } = await import('vite');
  const vite = await createServer({
    configFile: VITE_CONFIG,
    clearScreen: false,
    logLevel: 'warn',
    appType: 'mpa',
    server: { middlewareMode: true, hmr: { server }, warmup: { clientFiles: ['*.html'] } },
  });
  return vite.middlewares;
}

export async function builtPreview(stack: StackAddress): Promise<RequestHandler> {
  const folder = localPath(stack, 'preview');
  const args = ['--config', VITE_CONFIG, '--outDir', folder, '--emptyOutDir', '--logLevel=error'];
  if (!(await runTool('vite', ['build', ...args])))
    throw new SetupError('The preview does not build.');
  return express.static(folder);
}
