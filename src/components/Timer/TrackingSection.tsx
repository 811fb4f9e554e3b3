export function TrackingSection() {
  return null;
}
