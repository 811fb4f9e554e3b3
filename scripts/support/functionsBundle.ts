import type { BuildOptions } from 'esbuild';

/** The functions are bundled because they import src/domain, which is outside their package. */
function getBundleOptions(entryPoint: string, outfile: string) {
  return {
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    platform: 'node',
    packages: 'external',
    metafile: true,
    logLevel: 'warning',
    // An entry point assigns `module.exports`, since its function names come from createFunctions.
    logOverride: { 'commonjs-variable-in-esm': 'silent' },
  } satisfies BuildOptions;
}

export const FUNCTIONS_BUNDLE = getBundleOptions(
  'functions/src/index.ts',
  'functions/lib/index.js',
);
export const DEV_FUNCTIONS_BUNDLE = getBundleOptions(
  'dev/functions/index.ts',
  'dev/functions/lib/index.js',
);
