import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';

import { build, type Metafile } from 'esbuild';

import { dependencies, main } from '../../functions/package.json';
import { FUNCTIONS_BUNDLE } from './functionsBundle';

const CONTRACTS_DIRECTORY = path.resolve('src/domain/callables');
/** A browser opens these, so they have no contract. */
const HTTP_FUNCTION_NAMES = ['getDashboard', 'forwardGoogleAuthorization'];
const PACKAGE_NAME_PATTERN = /^(@[^/]+\/)?[^/]+/;

function listImportedPackages(metafile: Metafile): string[] {
  return metafile.outputs[FUNCTIONS_BUNDLE.outfile].imports
    .filter((imported) => !isBuiltin(imported.path))
    .map((imported) => PACKAGE_NAME_PATTERN.exec(imported.path)[0]);
}

/** Loads the package's `main` in a process without settings, as the first deployment does. */
function listExportedNames(): string[] {
  const output = execFileSync(
    process.execPath,
    ['--print', `JSON.stringify(Object.keys(require('./${main}')))`],
    { cwd: 'functions', env: { METADATA_SERVER_DETECTION: 'none' }, encoding: 'utf8' },
  );
  return JSON.parse(output);
}

/** A module exports a contract by itself, or in a table such as UPDATE_CONTRACTS. */
function listContractNames(): string[] {
  return readdirSync(CONTRACTS_DIRECTORY)
    .filter((fileName) => !fileName.endsWith('.test.ts'))
    .map((fileName) => jest.requireActual(path.join(CONTRACTS_DIRECTORY, fileName)))
    .flatMap((moduleExports) => Object.values(moduleExports))
    .flatMap((exported) => [exported, ...Object.values(exported)])
    .filter((candidate) => candidate?.request && candidate.response)
    .map((contract) => contract.name);
}

let metafile: Metafile;

beforeAll(async () => {
  ({ metafile } = await build(FUNCTIONS_BUNDLE));
});

test('the production functions import exactly the packages that functions/package.json declares', () => {
  expect(new Set(listImportedPackages(metafile))).toEqual(new Set(Object.keys(dependencies)));
});

test('the production functions load, and export every callable and HTTP function', () => {
  const expectedNames = [...listContractNames(), ...HTTP_FUNCTION_NAMES];

  expect(new Set(listExportedNames())).toEqual(new Set(expectedNames));
});
