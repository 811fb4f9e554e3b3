export function TimerButton() {
  return null;
}
