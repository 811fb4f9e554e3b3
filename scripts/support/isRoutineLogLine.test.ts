import { isRoutineLogLine } from './isRoutineLogLine';

test.each([
  'i  functions: Beginning execution of "us-central1-ensureWorkspace"',
  '>  {"severity":"DEBUG","message":"Callable request verification passed"}',
  '⚠  Unable to fetch the CLI MOTD and remote config. This is not a fatal error',
])('isRoutineLogLine is true for %s', (line) => {
  expect(isRoutineLogLine(line)).toBe(true);
});

test.each([
  'i  To reset the password for a@example.com, follow this link: http://127.0.0.1:9099/emulator',
  '>  {"severity":"ERROR","message":"Unhandled error"}',
  '⬢  functions: Failed to load function definition from source',
  '⚠  External network resource requested!',
  '⚠  firestore.rules:12:5 - WARNING Unused function: isOwner.',
])('isRoutineLogLine is false for %s', (line) => {
  expect(isRoutineLogLine(line)).toBe(false);
});
