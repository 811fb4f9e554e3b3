const ROUTINE_LINE_PATTERNS = [
  /^\s*$/,
  // Progress reports, such as "i  functions: Beginning execution".
  /^✔|^i +\w+:/,
  // The address table and its footer.
  /[┌│├└]|Emulator Hub|reserved ports|^Issues\?/,
  // The configuration turns it off.
  /Emulator UI is not starting/,
  // Notices about a supported setup: no network, Java 17, any Node version, a preinstalled emulator.
  /Unable to fetch the CLI MOTD/,
  /drop support for Java version < 21 soon in firebase-tools@15/,
  /Your requested "node" version .* Using node@\d+ from host/,
  /Env variable override detected\. Using firestore emulator/,
  // Logged for every callable request.
  /"severity":"DEBUG"/,
];

/** Returns whether `line` of the Firebase CLI's output needs no attention. */
export function isRoutineLogLine(line: string): boolean {
  return ROUTINE_LINE_PATTERNS.some((pattern) => pattern.test(line));
}
