import { ensureWorkspace } from './workspaces/ensureWorkspace';

/** Everything that differs between production, development and tests. */
export type FunctionDependencies = object;

/** Returns the Cloud Functions by their deployed names. */
export function createFunctions(_dependencies: FunctionDependencies) {
  return {
    ensureWorkspace,
  };
}
