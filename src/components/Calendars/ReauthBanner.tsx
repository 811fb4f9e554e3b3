export function ReauthBanner() {
  return null;
}
