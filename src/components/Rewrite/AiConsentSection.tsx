export function AiConsentSection() {
  return null;
}
