export function EntitlementMonitor() {
  return null;
}
