export function MembershipMonitor() {
  return null;
}
