export function RunningTimerBar() {
  return null;
}
