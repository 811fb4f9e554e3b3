export function getEmulatorHost(): string {
  return window.location.hostname;
}
