import { useEffect } from 'react';

import type { DocumentEdit } from '../../domain/changes/change';
import { findBillingWarnings, type BillingWarningSet } from '../../domain/projects/billingWarnings';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { formatDate } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';
import { selectIsAdmin } from '../../store/selectors';

/** More warnings of one kind than this, as after an import, become one summary. */
const MAX_SEPARATE_WARNING_COUNT = 2;

function listBudgetMessages({ budgetCrossings }: BillingWarningSet): string[] {
  if (budgetCrossings.length > MAX_SEPARATE_WARNING_COUNT)
    return [translator.t('budget.crossedSeveral', { count: budgetCrossings.length })];
  return budgetCrossings.map(({ project, budget }) =>
    translator.t(`budget.crossed.${budget.period}`, {
      name: project.name,
      percent: budget.percent,
    }),
  );
}

function listBilledMessages({ billedPeriods }: BillingWarningSet): string[] {
  if (billedPeriods.length > MAX_SEPARATE_WARNING_COUNT)
    return [translator.t('unbilled.severalPeriodsChanged', { count: billedPeriods.length })];
  return billedPeriods.map(({ clientName, billedThrough }) =>
    translator.t('unbilled.periodChanged', {
      name: clientName,
      date: formatDate(billedThrough, 'dayMonthYear'),
    }),
  );
}

/** Warns when an edit on this device crosses a budget level or changes time that is already billed. */
export function BillingWarnings() {
  const store = useAppStoreApi();
  const showToast = useToast();

  useEffect(() => {
    // A budget needs all history, so edits made during launch wait for it.
    let uncheckedEdits: readonly DocumentEdit[] = [];
    return store.subscribe((state, previousState) => {
      if (state.lastEdits !== previousState.lastEdits)
        uncheckedEdits = uncheckedEdits.concat(state.lastEdits);
      if (!state.isHistoryLoaded || uncheckedEdits.length === 0) return;

      const warnings = findBillingWarnings(uncheckedEdits, state.tables);
      uncheckedEdits = [];
      // A member's device lacks the other members' entries, so its budget figures would be wrong.
      const budgetMessages = selectIsAdmin(state) ? listBudgetMessages(warnings) : [];
      for (const message of [...budgetMessages, ...listBilledMessages(warnings)]) {
        showToast({ message, isWarning: true });
      }
    });
  }, [store, showToast]);

  return null;
}
