import dayjs from 'dayjs';

import type {
  DashboardHours,
  DashboardProgress,
} from '../../../src/domain/dashboards/dashboardContent';
import type { BudgetLevel, BudgetUse } from '../../../src/domain/revenue/budget';
import { formatHoursMinutes } from '../../../src/domain/time/formatHoursMinutes';
import { buildHtml, type Html } from './html';

const BUDGET_LABELS: Record<BudgetLevel, string> = {
  normal: 'Within budget',
  warning: 'Nearly used',
  exhausted: 'Fully used',
};

export function renderEmptyWidget(title: string, message: string): Html {
  return buildHtml`<section class="half"><h2 class="row">${title}</h2><p class="figure">${message}</p></section>`;
}

/** Decorative: the text beside it gives the same figure. */
function renderMeter(percent: number): Html {
  return buildHtml`<div class="meter"><i style="width:${Math.min(percent, 100)}%"></i></div>`;
}

function renderWeekChart(weeks: DashboardHours['weeks']): Html {
  const maxWorkMs = Math.max(...weeks.map((week) => week.workMs));
  if (maxWorkMs === 0)
    return buildHtml`<p class="caption">No time was tracked in the last ${weeks.length} weeks.</p>`;

  const bars = weeks.map(
    ({ startDate, workMs }) => buildHtml`<li>
<time datetime="${startDate}">${dayjs(startDate).format('D MMM')}</time>
<i style="--share:${(workMs / maxWorkMs).toFixed(3)}"></i>
${workMs > 0 ? formatHoursMinutes(workMs) : '–'}</li>`,
  );
  return buildHtml`<p class="caption">Hours per week</p><ol class="chart">${bars}</ol>`;
}

export function renderHours({ totalMs, weeks }: DashboardHours): Html {
  return buildHtml`<section><h2>Hours</h2>
<p class="figure"><b>${formatHoursMinutes(totalMs)}</b> tracked in total</p>
${renderWeekChart(weeks)}</section>`;
}

export function renderProgress({ doneCount, totalCount }: DashboardProgress): Html {
  if (totalCount === 0) return renderEmptyWidget('Progress', 'No todos have been planned yet.');

  const percent = Math.floor((doneCount * 100) / totalCount);
  return buildHtml`<section class="half"><h2 class="row">Progress</h2>
<p class="figure"><b>${percent}%</b> done</p>
${renderMeter(percent)}
<p class="caption row">${doneCount} of ${totalCount} ${totalCount === 1 ? 'todo' : 'todos'} done</p></section>`;
}

export function renderScope(budget: BudgetUse | null): Html {
  if (!budget) return renderEmptyWidget('Scope', 'This project has no budget of hours.');

  const { level, percent, period, usedMs, budgetMs, remainingMs } = budget;
  const isOverrun = remainingMs < 0;
  return buildHtml`<section class="half ${level}">
<div class="row"><h2>Scope</h2><span class="tag">${isOverrun ? 'Over budget' : BUDGET_LABELS[level]}</span></div>
<p class="figure"><b>${percent}%</b> ${period === 'monthly' ? 'used this month' : 'of the budget used'}</p>
${renderMeter(percent)}
<p class="caption row"><span>${formatHoursMinutes(usedMs)} of ${formatHoursMinutes(budgetMs)}</span>
<span>${formatHoursMinutes(Math.abs(remainingMs))} ${isOverrun ? 'over' : 'left'}</span></p></section>`;
}
