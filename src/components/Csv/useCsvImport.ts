import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import { applyImport, revertImport } from '../../domain/csv/applyImport';
import type { CsvFailure, ParsedEntryCsv } from '../../domain/csv/csvRows';
import type { IncrementalTask } from '../../domain/csv/incrementalTask';
import { parseEntryCsvIncrementally } from '../../domain/csv/parseEntryCsv';
import { planImport, type ImportPlan } from '../../domain/csv/planImport';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useReentryGuard } from '../../hooks/useReentryGuard';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { pickCsvFile } from '../../services/files/pickCsvFile';
import { runInTimeSlices } from '../../services/runInTimeSlices';
import { waitForHistory } from '../../store/waitForHistory';
import { pickProjectColor } from '../../theme/projectColors';
import { useImportQuestions } from './useImportQuestions';

export type ImportPhase = 'reading' | 'matching' | 'importing' | 'reverting';

type ImportState =
  | { step: 'start'; errorMessage?: string }
  | { step: 'progress'; phase: ImportPhase; fraction: number }
  | { step: 'preview'; plan: ImportPlan }
  | { step: 'done'; plan: ImportPlan; inverse: Change[] };

const START_STATE: ImportState = { step: 'start' };

/** The state machine of the import screen. Only `confirmImport` and `undoImport` write. */
export function useCsvImport() {
  const { t } = useTranslation();
  const { createId } = useServices();
  const store = useAppStoreApi();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const { askDateOrder, pickPersonRows } = useImportQuestions();
  const [state, setState] = useState(START_STATE);
  const runUnlessPending = useReentryGuard();

  async function runTransition(getNextState: () => Promise<ImportState>): Promise<void> {
    await runUnlessPending(async () => {
      try {
        setState(await getNextState());
      } catch {
        setState({ step: 'start', errorMessage: t('csvImport.failure.interrupted') });
      }
    });
  }

  function runPhase<Result>(phase: ImportPhase, task: IncrementalTask<Result>): Promise<Result> {
    const showProgress = (fraction: number) => setState({ step: 'progress', phase, fraction });
    showProgress(0);
    return runInTimeSlices(task, showProgress);
  }

  function getFailureState({ reason, rowNumber, value }: CsvFailure): ImportState {
    return { step: 'start', errorMessage: t(`csvImport.failure.${reason}`, { rowNumber, value }) };
  }

  async function parseText(text: string): Promise<ParsedEntryCsv | CsvFailure> {
    const result = await runPhase('reading', parseEntryCsvIncrementally(text));
    if (result.status === 'ok' || result.reason !== 'dateOrderAmbiguous') return result;
    const dateOrder = navigation.isFocused() && (await askDateOrder(result));
    return dateOrder
      ? runPhase('reading', parseEntryCsvIncrementally(text, { dateOrder }))
      : result;
  }

  async function previewFile(): Promise<ImportState> {
    const file = await pickCsvFile();
    if (!file) return state;
    const parsed = file.status === 'ok' ? await parseText(file.text) : file;
    if (parsed.status === 'error') return getFailureState(parsed);
    // The user can leave the screen while a long file is read.
    const ownRows = navigation.isFocused() && (await pickPersonRows(parsed));
    if (!ownRows) return START_STATE;

    await waitForHistory(store);
    const context = { ...store.getState(), createId, pickColor: pickProjectColor };
    return { step: 'preview', plan: await runPhase('matching', planImport(ownRows, context)) };
  }

  async function applyPlan(plan: ImportPlan): Promise<ImportState> {
    const inverse = await runPhase('importing', applyImport(plan.changes, store.getState()));
    await store.getState().flushStorage();
    return inverse
      ? { step: 'done', plan, inverse }
      : { step: 'start', errorMessage: t('csvImport.failure.refused') };
  }

  async function revertPlan(plan: ImportPlan, inverse: Change[]): Promise<ImportState> {
    const isReverted = await runPhase('reverting', revertImport(inverse, store.getState()));
    await store.getState().flushStorage();
    showToast({ message: t(isReverted ? 'csvImport.undone' : 'csvImport.undoFailed') });
    return isReverted ? START_STATE : { step: 'done', plan, inverse };
  }

  return {
    state,
    chooseFile: () => runTransition(previewFile),
    confirmImport: (plan: ImportPlan) => runTransition(() => applyPlan(plan)),
    undoImport: (plan: ImportPlan, inverse: Change[]) =>
      runTransition(() => revertPlan(plan, inverse)),
  };
}
