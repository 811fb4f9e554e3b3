import { buildHtml } from './html';

/** The app's colours. The functions cannot import src/theme, so a test keeps the two equal. */
export const PAGE_PALETTES = {
  light: {
    background: '#ffffff',
    surface: '#ffffff',
    border: '#e1e5e9',
    borderSoft: '#f0f0f0',
    text: '#000000',
    textSecondary: '#666666',
    successText: '#046c4e',
    successTint: '#e3f8f0',
    warning: '#f59e0b',
    warningText: '#92400e',
    warningTint: '#fef4dc',
    danger: '#ef4444',
    dangerText: '#b91c1c',
    dangerTint: '#feecec',
  },
  dark: {
    background: '#0b0b0c',
    surface: '#161618',
    border: '#35373c',
    borderSoft: '#26272b',
    text: '#ffffff',
    textSecondary: '#b0b0b6',
    successText: '#6ee7b7',
    successTint: '#0c2c22',
    warning: '#f59e0b',
    warningText: '#fcd34d',
    warningTint: '#36270a',
    danger: '#f25c5c',
    dangerText: '#fca5a5',
    dangerTint: '#3b1517',
  },
};

function formatVariables(palette: Record<string, string>): string {
  return Object.entries(palette)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const PAGE_STYLES = buildHtml`<style>
:root { ${formatVariables(PAGE_PALETTES.light)} }
@media screen and (prefers-color-scheme: dark) {
  :root { color-scheme: dark; ${formatVariables(PAGE_PALETTES.dark)} }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  max-width: 840px; margin: 0 auto; padding: clamp(24px, 6vw, 64px) 16px 32px;
  background: var(--background); color: var(--text);
  font: 16px/1.4 Inter, system-ui, sans-serif; letter-spacing: -0.01em;
  -webkit-print-color-adjust: exact; print-color-adjust: exact;
}
h1 { font-size: clamp(30px, 6vw, 40px); line-height: 1.15; letter-spacing: -0.04em; overflow-wrap: anywhere; }
h2 { font-size: 16px; font-weight: 600; }
header { display: grid; gap: 4px; margin-bottom: 28px; padding-left: 16px; border-left: 4px solid var(--project); }
main { display: flex; flex-wrap: wrap; gap: 16px; }
footer { margin-top: 32px; text-align: center; }
section {
  flex: 1 1 100%; min-width: 0; padding: clamp(16px, 4vw, 24px);
  border: 1px solid var(--border); border-radius: 16px; background: var(--surface);
}
section > * + * { margin-top: 12px; }
.half { flex-basis: 300px; }
.caption, th, footer { color: var(--textSecondary); font-size: 13px; font-weight: 400; }
.row { display: flex; align-items: center; justify-content: space-between; gap: 8px; min-height: 24px; }
.figure { display: flex; flex-wrap: wrap; align-items: baseline; column-gap: 8px; color: var(--textSecondary); }
.figure b { color: var(--text); font-size: 36px; font-weight: 600; line-height: 1.1; letter-spacing: -0.04em; }
.tag { padding: 4px 10px; border-radius: 12px; font-size: 12px; font-weight: 500; line-height: 16px; }
.normal .tag { background: var(--successTint); color: var(--successText); }
.warning .tag { background: var(--warningTint); color: var(--warningText); }
.exhausted .tag { background: var(--dangerTint); color: var(--dangerText); }
.meter { height: 8px; overflow: hidden; border-radius: 4px; background: var(--borderSoft); }
.meter i { display: block; height: 100%; border-radius: 4px; background: var(--text); }
.warning .meter i { background: var(--warning); }
.exhausted .meter i { background: var(--danger); }
.chart { list-style: none; font-size: 12px; font-variant-numeric: tabular-nums; }
.chart li { display: flex; align-items: center; gap: 6px; min-height: 24px; }
.chart time { flex: none; width: 48px; color: var(--textSecondary); white-space: nowrap; }
.chart i { width: calc((100% - 108px) * var(--share)); height: 14px; border-radius: 4px; background: var(--project); }
table { width: 100%; border-collapse: collapse; font-size: 15px; }
th, td { padding: 10px 0; border-bottom: 1px solid var(--borderSoft); text-align: left; vertical-align: baseline; }
tbody tr:last-child td { border: 0; }
td:first-child { width: 52px; color: var(--textSecondary); font-size: 13px; }
tr > :nth-child(2) { padding-inline: 12px; white-space: pre-line; overflow-wrap: anywhere; }
tr > :last-child { text-align: right; font-variant-numeric: tabular-nums; }
nav span { flex: 1; }
nav a {
  padding: 11px 16px; border: 1px solid var(--border); border-radius: 22px;
  color: inherit; font-size: 15px; font-weight: 600; text-decoration: none;
}
.unavailable { flex-direction: column; justify-content: center; min-height: 60vh; text-align: center; }
.unavailable p { color: var(--textSecondary); }
@media (min-width: 680px) {
  .chart { display: flex; height: 184px; }
  .chart li { flex: 1; flex-direction: column-reverse; text-align: center; }
  .chart i { width: 32px; height: calc(136px * var(--share)); }
  td:first-child { width: 104px; }
}
@media print {
  body { padding: 0; }
  main { display: block; }
  section { margin-bottom: 16px; }
  section:not(.report), tr { break-inside: avoid; }
  nav a { display: none; }
}
</style>`;
