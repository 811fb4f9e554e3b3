import { readdirSync } from 'node:fs';

// Jest's mock lets a worklet call a plain function, which throws on a phone.

const exportedFunctions = readdirSync(__dirname)
  .filter((fileName) => !fileName.includes('.test.'))
  .flatMap((fileName) => Object.entries(jest.requireActual(`./${fileName}`)))
  .filter(([, value]) => typeof value === 'function');

/** Returns the names that `worklet` captures, directly or not, and that the UI thread cannot use. */
function listUnusableCaptures(worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== 'function') return value === undefined ? [name] : [];
    return '__workletHash' in value ? listUnusableCaptures(value) : [name];
  });
}

test.each(exportedFunctions)('%s is a worklet', (_name, exportedFunction) => {
  expect(exportedFunction).toHaveProperty('__workletHash');
});

test.each(exportedFunctions)(
  '%s captures only worklets and values defined before it',
  (_name, worklet) => {
    expect(listUnusableCaptures(worklet)).toEqual([]);
  },
);
