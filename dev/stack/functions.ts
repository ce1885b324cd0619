import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { context, type Plugin } from 'esbuild';
import { FUNCTIONS_REGION, type CallName } from '../../domain/calls/contract';
import { HOST, type StackAddress } from './addresses';
import { beforeExit } from './command';
import { localPath, ROOT } from './paths';
import { SetupError } from './setupError';

const SOURCE = join(ROOT, 'dev/functions');
const SIGN_IN_CALLS: CallName[] = ['requestCode', 'verifyCode'];

/** The emulator reloads when its source folder changes, and never looks inside `.local`. */
function reloadEmulator(): Plugin {
  let loaded: string | undefined;
  return {
    name: 'reload-emulator',
    setup: build =>
      build.onEnd(async ({ outputFiles }) => {
        const bundle = outputFiles?.[0];
        if (!bundle || bundle.hash === loaded) return;
        await writeFile(bundle.path, bundle.contents);
        if (loaded) await utimes(join(SOURCE, 'loadBundle.js'), new Date(), new Date());
        loaded = bundle.hash;
      }),
  };
}

export async function bundleFunctions(
  stack: StackAddress,
  { watch }: { watch: boolean },
): Promise<void> {
  const bundler = await context({
    entryPoints: [join(SOURCE, 'index.ts')],
    outfile: localPath(stack, 'functions.js'),
    bundle: true,
    platform: 'node',
    packages: 'external',
    sourcemap: 'inline',
    write: false,
    plugins: [reloadEmulator()],
  });
  beforeExit(() => bundler.dispose());
  await bundler.rebuild().catch(() => {
    throw new SetupError('The functions do not compile.');
  });
  if (watch) await bundler.watch();
}

/**
 * The emulators report ready even when no function loaded. A function that refuses an empty call
 * did load, and now has a worker waiting for the first sign-in.
 */
export async function warmSignIn({ projectId, ports }: StackAddress): Promise<void> {
  const base = `http://${HOST}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
  await Promise.all(
    SIGN_IN_CALLS.map(async name => {
      const { status } = await fetch(`${base}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      });
      if (status !== 400)
        throw new SetupError(`The function ${name} did not load (HTTP ${status}).`);
    }),
  );
}
