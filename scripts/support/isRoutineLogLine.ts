const ROUTINE_LINE_PATTERNS = [
  /^\s*$/,
  // Progress reports, such as "i  functions: Beginning execution".
  /^✔|^i +\w+:/,
  // The address table and its footer.
  /[┌│├└]|Emulator Hub|reserved ports|^Issues\?/,
  // The configuration turns it off.
  /Emulator UI is not starting/,
  // Logged for every callable request.
  /"severity":"DEBUG"/,
];

/** Returns whether `line` of the Firebase CLI's output needs no attention. */
export function isRoutineLogLine(line: string): boolean {
  return ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line));
}
