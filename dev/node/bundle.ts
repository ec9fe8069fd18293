/**
 * Bundles a Node program that imports the app's features. A feature's index also exports its
 * components, which Node cannot load, so the bundle omits every module that the program leaves unused.
 */
import path from 'node:path';

import { build, type Plugin } from 'esbuild';

import { ROOT_DIRECTORY } from '../runner/stack';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/node');

const omitUnusedModules: Plugin = {
  name: 'omit-unused-modules',
  setup(builder) {
    builder.onResolve(
      { filter: /./ },
      async ({ path: specifier, kind, resolveDir, pluginData }) => {
        if (pluginData || kind === 'entry-point') return undefined;
        if (!/^(\.|@\/)/.test(specifier))
          return { path: specifier, external: true, sideEffects: false };
        const result = await builder.resolve(specifier, { kind, resolveDir, pluginData: true });
        return { ...result, sideEffects: false };
      },
    );
  },
};

/** Resolves to the path of the bundle. */
export async function bundleProgram(entryPath: string): Promise<string> {
  const outfile = path.join(OUTPUT_DIRECTORY, `${path.relative(ROOT_DIRECTORY, entryPath)}.cjs`);
  await build({
    entryPoints: [entryPath],
    outfile,
    bundle: true,
    platform: 'node',
    sourcemap: true,
    plugins: [omitUnusedModules],
  });
  return outfile;
}
