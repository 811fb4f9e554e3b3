/** Formats the whole part of `value` with at least two digits. */
export function padTwoDigits(value: number): string {
  return String(Math.floor(value)).padStart(2, '0');
}
