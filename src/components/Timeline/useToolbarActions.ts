import { useTranslation } from 'react-i18next';

import {
  isFinishedEntry,
  type FinishedEntry,
  type TimeEntry,
} from '../../domain/documents/timeEntry';
import { findDefaultSplitTime } from '../../domain/timeline/entryActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useRewriteDisabledReason } from '../Rewrite/useRewriteDisabledReason';
import { useRewriteEntry } from '../Rewrite/useRewriteEntry';
import type { ToolbarActionProps } from './ToolbarAction';
import { useSelectionActions } from './useSelectionActions';

/** Returns the toolbar's buttons for `entry`. `editActions` lists the most important first. */
export function useToolbarActions(
  entry: TimeEntry,
  date: string,
  onSelect: (entryId: string | null) => void,
): { editActions: ToolbarActionProps[]; deleteAction: ToolbarActionProps } {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const actions = useSelectionActions(date, onSelect);
  const rewriteEntry = useRewriteEntry();
  const rewriteDisabledReason = useRewriteDisabledReason([entry]);

  const rewriteAction: ToolbarActionProps = {
    icon: 'sparkles-outline',
    text: rewriteDisabledReason?.shortText ?? t('timeline.actions.rewrite'),
    label: rewriteDisabledReason?.text,
    isDisabled: rewriteDisabledReason !== null,
    onPress: () => rewriteEntry(entry),
  };
  const breakAction: ToolbarActionProps = {
    icon: entry.is_break ? 'briefcase-outline' : 'cafe-outline',
    text: t(entry.is_break ? 'timeline.actions.work' : 'timeline.actions.break'),
    label: t(entry.is_break ? 'timeline.actions.markWork' : 'timeline.actions.markBreak'),
    onPress: () => actions.toggleBreak(entry),
  };
  const listFinishedActions = (finishedEntry: FinishedEntry): ToolbarActionProps[] => [
    {
      icon: 'play-outline',
      text: t('timeline.actions.continue'),
      onPress: () => actions.continueEntry(finishedEntry),
    },
    {
      icon: 'cut-outline',
      text: t('timeline.actions.split'),
      isDisabled: findDefaultSplitTime(finishedEntry) === null,
      onPress: () => navigation.navigate('SplitEntry', { entryId: finishedEntry.id }),
    },
    rewriteAction,
    {
      icon: 'calendar-number-outline',
      text: t('timeline.actions.move'),
      label: t('timeline.actions.moveToDay'),
      onPress: () => actions.moveToDay(finishedEntry),
    },
    {
      icon: 'copy-outline',
      text: t('timeline.actions.duplicate'),
      onPress: () => actions.duplicateEntry(finishedEntry),
    },
    breakAction,
  ];

  return {
    editActions: isFinishedEntry(entry) ? listFinishedActions(entry) : [rewriteAction, breakAction],
    deleteAction: {
      icon: 'trash-outline',
      text: t('common.delete'),
      color: 'dangerText',
      onPress: () => actions.deleteEntry(entry),
    },
  };
}
