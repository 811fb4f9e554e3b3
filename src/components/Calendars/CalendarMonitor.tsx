export function CalendarMonitor() {
  return null;
}
