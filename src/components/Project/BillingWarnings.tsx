export function BillingWarnings() {
  return null;
}
