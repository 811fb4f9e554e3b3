const MAX_STEP_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5];

/** Returns round whole-number axis values from 0 up to at least `maxValue`, in at most four steps. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(maxValue / MAX_STEP_COUNT, 1);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const multiplier = STEP_MULTIPLIERS.find((candidate) => candidate * magnitude >= minStep) ?? 10;
  const step = multiplier * magnitude;
  const stepCount = Math.max(Math.ceil(maxValue / step), 1);
  return Array.from({ length: stepCount + 1 }, (_, index) => index * step);
}

/** Shortens an axis value: 1500 becomes "1.5k". */
export function formatCompactNumber(value: number): string {
  if (value >= 1e9) return `${value / 1e9}B`;
  if (value >= 1e6) return `${value / 1e6}M`;
  return value >= 1e3 ? `${value / 1e3}k` : String(value);
}
