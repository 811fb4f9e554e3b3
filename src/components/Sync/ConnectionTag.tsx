export function ConnectionTag() {
  return null;
}
