export function TimerMonitor() {
  return null;
}
