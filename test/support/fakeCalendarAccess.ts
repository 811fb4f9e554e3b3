export function createFakeCalendarAccess() {
  return {};
}
