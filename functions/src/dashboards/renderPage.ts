import dayjs from 'dayjs';

import {
  buildDashboardContent,
  type DashboardSource,
} from '../../../src/domain/dashboards/dashboardContent';
import { buildHtml, type Html } from './html';
import { PAGE_STYLES } from './pageStyles';
import { renderReport, type PageRequest } from './renderReport';
import { renderHours, renderProgress, renderScope } from './renderWidgets';
import { createWorkspaceCalendar } from './workspaceCalendar';

function renderDocument(title: string, body: Html): string {
  return buildHtml`<!doctype html>
<html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>${PAGE_STYLES}</head>
<body>${body}<footer>Shared with Daystint</footer></body></html>`.markup;
}

/** The same for every cause, so that it reveals nothing about a token. */
export const UNAVAILABLE_PAGE = renderDocument(
  'Dashboard unavailable',
  buildHtml`<main class="unavailable"><h1>Dashboard unavailable</h1>
<p>Ask the person who sent you this link for a new one.</p></main>`,
);

/** Unlike `UNAVAILABLE_PAGE`, it does not tell the reader to replace a link that may be valid. */
export const ERROR_PAGE = renderDocument(
  'Something went wrong',
  buildHtml`<main class="unavailable"><h1>Something went wrong</h1>
<p>The dashboard couldn't be loaded. Try again in a few minutes.</p></main>`,
);

export function renderDashboardPage(
  source: DashboardSource,
  request: PageRequest,
  now: number,
): string {
  const calendar = createWorkspaceCalendar(source.workspace.time_zone);
  const today = calendar.formatIsoDate(now);
  const { title, color, hours, progress, scope, report } = buildDashboardContent(
    source,
    calendar,
    today,
  );
  return renderDocument(
    `${title} · Project dashboard`,
    buildHtml`<div style="--project:${color}">
<header><h1>${title}</h1>
<p class="caption">As of ${dayjs(today).format('D MMMM YYYY')} · Time zone: ${calendar.timeZone.replaceAll('_', ' ')}</p></header>
<main>
${hours && renderHours(hours)}
${progress && renderProgress(progress)}
${scope && renderScope(scope.budget)}
${report && renderReport(report, calendar, request)}
</main></div>`,
  );
}
