import { DASHBOARD_WIDGETS } from '../../../src/domain/documents/dashboard';
import { PALETTES } from '../../../src/theme/palettes';
import { TEST_TOKEN } from '../../../test/support/dashboards';
import {
  TEST_NOW,
  buildEntry,
  buildProject,
  buildTodo,
  buildWorkspace,
} from '../../../test/support/documents';
import { setTimeZone } from '../../../test/support/timeZone';
import { PAGE_PALETTES } from './pageStyles';
import { renderDashboardPage } from './renderPage';

function renderHtml({ page = 1, now = TEST_NOW, ...overrides } = {}) {
  const source = {
    workspace: buildWorkspace(),
    project: buildProject({ budget_hours: 10 }),
    widgets: DASHBOARD_WIDGETS,
    entries: [buildEntry({ description: 'Wireframes' })],
    todos: [buildTodo({ status: 'done' }), buildTodo()],
    ...overrides,
  };
  return renderDashboardPage(source, { token: TEST_TOKEN, page }, now);
}

/** Returns the visible text of the widgets. */
function renderText(options) {
  const [mainHtml] = renderHtml(options).match(/<main>.*<\/main>/s);
  return mainHtml.replace(/(<[^>]*>|\s)+/g, ' ').trim();
}

function buildEntries(entryCount, description = 'Work') {
  return Array.from({ length: entryCount }, () => buildEntry({ description }));
}

test.each([
  ['hours', /^Hours 1:00 tracked in total Hours per week 26 Oct – .* 4 Jan – 11 Jan 1:00$/],
  ['progress', /^Progress 50% done 1 of 2 todos done$/],
  ['scope', /^Scope Within budget 10% of the budget used 1:00 of 10:00 9:00 left$/],
  ['report', /^Report Date Description Hours 13 Jan 2027 Wireframes 1:00$/],
])('a page with only the %s widget shows only its data', (widget, expectedText) => {
  expect(renderText({ widgets: [widget] })).toMatch(expectedText);
});

test.each([
  ['hours', 'Hours 1:00 tracked'],
  ['report', /Hours 13 Jan 2027 Kept 1:00$/],
])('the %s widget leaves out breaks, running timers and tombstones', (widget, expectedText) => {
  const entries = [
    buildEntry({ description: 'Kept' }),
    buildEntry({ is_break: true }),
    buildEntry({ end: null }),
    buildEntry({ deleted_at: 1 }),
  ];

  expect(renderText({ widgets: [widget], entries })).toMatch(expectedText);
});

test('progress leaves out deleted todos', () => {
  const todos = [buildTodo({ status: 'done' }), buildTodo({ deleted_at: 1 })];

  expect(renderText({ todos })).toContain('1 of 1 todo done');
});

test('scope shows the overrun of an exceeded budget', () => {
  expect(renderText({ widgets: ['scope'], entries: buildEntries(12) })).toBe(
    'Scope Over budget 120% of the budget used 12:00 of 10:00 2:00 over',
  );
});

test('each widget says so when it has nothing to show', () => {
  expect(renderText({ project: buildProject(), entries: [], todos: [] })).toBe(
    'Hours 0:00 tracked in total No time was tracked in the last 12 weeks. ' +
      'Progress No todos have been planned yet. Scope This project has no budget of hours. ' +
      'Report No time has been tracked yet.',
  );
});

test.each([
  ['report', '1 Jun 2026 – 1:00'],
  ['hours', '25 May – 1 Jun 1:00'],
  ['scope', '10% used this month'],
])(
  'the %s widget counts a Berlin entry at 00:30 on 1 June on that date in Los Angeles',
  (widget, expectedText) => {
    setTimeZone('America/Los_Angeles');
    const start = Date.parse('2026-06-01T00:30+02:00');
    const end = Date.parse('2026-06-01T01:30+02:00');

    const text = renderText({
      workspace: buildWorkspace({ time_zone: 'Europe/Berlin' }),
      project: buildProject({ budget_hours: 10, budget_period: 'monthly' }),
      widgets: [widget],
      entries: [buildEntry({ start, end })],
      now: end,
    });

    expect(text).toContain(expectedText);
  },
);

test('the weeks begin on the week start of the workspace', () => {
  expect(renderText({ workspace: buildWorkspace({ week_start: 0 }) })).toContain('10 Jan 1:00');
});

test('a workspace with an unknown time zone is shown in UTC', () => {
  expect(renderHtml({ workspace: buildWorkspace({ time_zone: 'Nowhere' }) })).toContain(
    'Time zone: UTC',
  );
});

test('markup in a project name or a description stays text', () => {
  const html = renderHtml({
    project: buildProject({ name: '</title><script>' }),
    entries: buildEntries(1, '<script src="x">'),
  });

  expect(html).not.toContain('<script');
  expect(html).toContain('&#60;script src=&#34;x&#34;&#62;');
});

test('an e-mail address in a description is masked', () => {
  const entries = buildEntries(1, 'Mailed jörg@example.com about react@19.2 and @sam');

  expect(renderText({ entries })).toContain('Mailed ••• about react@19.2 and @sam');
});

test('an e-mail address with a non-Latin domain is masked', () => {
  const entries = buildEntries(1, 'Mailed анна@пример.рф today');

  expect(renderText({ entries })).toContain('Mailed ••• today');
});

test.each([
  [1, /Page 1 of 3 Older$/],
  [2, /Page 2 of 3 Newer Older$/],
  [3, /Hours 13 Jan 2027 Work 1:00 Page 3 of 3 Newer$/],
  [99, /Page 3 of 3 Newer$/],
])('page %i of a report of 101 entries links to its neighbours', (page, expectedText) => {
  expect(renderText({ entries: buildEntries(101), page })).toMatch(expectedText);
});

test.each([
  ['"', 2000],
  ['時', 2000],
  ['a', 300],
])('a page stays under 30 KB when each description is %s repeated %i times', (character, count) => {
  const html = renderHtml({
    project: buildProject({ name: '&'.repeat(80), budget_hours: 10 }),
    entries: buildEntries(200, character.repeat(count)),
    page: 2,
  });

  expect(Buffer.byteLength(html)).toBeLessThan(30_000);
});

test('the page uses the colours of the app', () => {
  expect(PALETTES).toMatchObject(PAGE_PALETTES);
});
