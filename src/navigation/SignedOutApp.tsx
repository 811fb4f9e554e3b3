export function SignedOutApp() {
  return null;
}
