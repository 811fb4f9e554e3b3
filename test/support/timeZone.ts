declare const setProcessTimeZone: (timeZone: string) => void;

/** Sets the device's zone until the end of the current test. */
export function setTimeZone(timeZone: string): void {
  setProcessTimeZone(timeZone);
}
