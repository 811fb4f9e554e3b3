import dayjs from 'dayjs';

import type {
  DashboardReportRow,
  ZoneCalendar,
} from '../../../src/domain/dashboards/dashboardContent';
import { formatHoursMinutes } from '../../../src/domain/time/formatHoursMinutes';
import { buildHtml, type Html } from './html';
import { renderEmptyWidget } from './renderWidgets';

// Together these keep a response under 30 KB, whatever its descriptions hold.
const MAX_PAGE_ROW_COUNT = 50;
const MAX_PAGE_DESCRIPTION_BYTES = 15_000;

export interface PageRequest {
  token: string;
  /** From 1. A number past the last page gives the last page. */
  page: number;
}

function splitIntoPages(rows: readonly DashboardReportRow[]): DashboardReportRow[][] {
  let pageRows: DashboardReportRow[] = [];
  let pageBytes = 0;
  const pages = [pageRows];
  for (const row of rows) {
    const rowBytes = Buffer.byteLength(buildHtml`${row.description}`.markup);
    if (
      pageRows.length === MAX_PAGE_ROW_COUNT ||
      pageBytes + rowBytes > MAX_PAGE_DESCRIPTION_BYTES
    ) {
      pageRows = [];
      pageBytes = 0;
      pages.push(pageRows);
    }
    pageRows.push(row);
    pageBytes += rowBytes;
  }
  return pages;
}

function renderRow(
  { start, description, durationMs }: DashboardReportRow,
  calendar: ZoneCalendar,
): Html {
  const date = dayjs(calendar.formatIsoDate(start)).format('D MMM YYYY');
  return buildHtml`<tr><td>${date}</td><td>${description || '–'}</td><td>${formatHoursMinutes(durationMs)}</td></tr>`;
}

function renderPageLinks({ token, page }: PageRequest, pageCount: number): Html {
  const renderLink = (targetPage: number, label: string) =>
    buildHtml`<a href="?token=${token}&amp;page=${targetPage}#report">${label}</a>`;
  return buildHtml`<nav class="row" aria-label="Report pages"><span class="caption">Page ${page} of ${pageCount}</span>
${page > 1 && renderLink(page - 1, 'Newer')}${page < pageCount && renderLink(page + 1, 'Older')}</nav>`;
}

export function renderReport(
  rows: readonly DashboardReportRow[],
  calendar: ZoneCalendar,
  request: PageRequest,
): Html {
  if (rows.length === 0) return renderEmptyWidget('Report', 'No time has been tracked yet.');

  const pages = splitIntoPages(rows);
  const page = Math.min(request.page, pages.length);
  return buildHtml`<section id="report" class="report"><h2>Report</h2>
<table><thead><tr><th>Date</th><th>Description</th><th>Hours</th></tr></thead>
<tbody>${pages[page - 1]?.map((row) => renderRow(row, calendar))}</tbody></table>
${pages.length > 1 && renderPageLinks({ ...request, page }, pages.length)}</section>`;
}
