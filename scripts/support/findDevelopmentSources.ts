const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test|benchmarks|screenshots|scripts)\/|\.test\.tsx?$/;

/**
 * Returns the `sourcePaths` of a bundle that a release must not contain. Throws unless they include
 * `entryPoint`, since paths that are not relative to the repository would all pass.
 */
export function findDevelopmentSources(
  sourcePaths: readonly string[],
  entryPoint: string,
): string[] {
  // Metro's source maps start each path with a slash.
  const relativePaths = sourcePaths.map((sourcePath) => sourcePath.replace(/^\//, ''));
  if (!relativePaths.includes(entryPoint))
    throw new Error(`sourcePaths lacks entryPoint ${entryPoint}`);
  return relativePaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
}
