import { formatEstimate } from '../../domain/todos/todoForm';
import type { PlanError, ProposalPlan } from '../../domain/voice/proposal';
import { formatDate } from '../../locales/dateFormats';
import { joinDetails } from '../../locales/joinDetails';
import { translator } from '../../locales/translator';
import { getValidationMessage } from '../../locales/validationMessages';
import { formatDurationWithUnits, formatEntryTimes } from '../Entry/entryText';
import { formatDateRange } from '../Report/reportFormats';

export function formatHeadline({ action, names, times, report }: ProposalPlan): string {
  const duration = times?.end ? formatDurationWithUnits(times.end - times.start) : '';
  switch (action.type) {
    case 'createClient':
      return action.clientName;
    case 'createProject':
      return action.projectName;
    case 'logTime':
      return joinDetails([duration, action.description]);
    case 'startTimer':
      return action.description;
    case 'stopTimer':
      return duration;
    case 'addTodo':
    case 'completeTodo':
      return names?.todo ?? action.title;
    case 'setProjectStatus':
      return translator.t(`catalog.statuses.${action.status}`);
    case 'showReport':
      return report ? formatDateRange(report) : '';
  }
}

export function listDetailLines({ action, names, times, error }: ProposalPlan): string[] {
  const estimateMinutes = action.type === 'addTodo' ? action.estimateMinutes : null;
  const lines = [
    times && joinDetails([formatDate(times.start, 'weekdayDayMonth'), formatEntryTimes(times)]),
    joinDetails([names?.project, names?.client]) ||
      (times && !error && translator.t('common.noProject')),
    estimateMinutes !== null &&
      translator.t('todo.estimated', { estimate: formatEstimate(estimateMinutes) }),
  ];
  return lines.flatMap((line) => line || []);
}

/** Returns null for an unanswered question, which the card already shows. */
export function getPlanErrorMessage(error: PlanError): string | null {
  switch (error.status) {
    case 'unanswered':
      return null;
    case 'invalid':
      return getValidationMessage(error.reason);
    case 'forbidden':
    case 'planRequired':
      return translator.t(`callFailure.${error.status}`);
    case 'noRunningTimer':
    case 'timerStartedLater':
    case 'timerTooLong':
      return translator.t(`voice.errors.${error.status}`);
  }
}

export function formatDiscardReasons(reasons: readonly string[]): string {
  const lines = reasons.map((reason) =>
    reason === 'invalid'
      ? translator.t('voice.discarded')
      : translator.t('voice.discardedBecause', { reason: getValidationMessage(reason) }),
  );
  return [...new Set(lines)].join('\n');
}
