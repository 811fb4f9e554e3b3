export function BreakRuleSection() {
  return null;
}
