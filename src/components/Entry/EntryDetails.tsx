import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getMemberId } from '../../domain/documents/member';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useAppStore } from '../../hooks/useAppStore';
import { formatDate } from '../../locales/dateFormats';
import { ListRow } from '../UI/ListRow';
import { Notice } from '../UI/Notice';
import { Typography } from '../UI/Typography';
import { formatEntryTimes } from './entryText';
import { useProjectLabel } from './useProjectLabel';

interface EntryDetailsProps {
  entry: TimeEntry;
}

/** The read-only view of another member's entry. */
export function EntryDetails({ entry }: EntryDetailsProps) {
  const { t } = useTranslation();
  const { label: projectLabel } = useProjectLabel(entry.project_id);
  const todo = useAppStore((state) => state.tables.todos.get(entry.task_id));
  const owner = useAppStore((state) =>
    state.tables.members.get(getMemberId(entry.workspace_id, entry.user_id)),
  );
  const billingText = t(entry.billable ? 'entry.billable' : 'entry.notBillable');
  return (
    <>
      <Notice
        icon="lock-closed-outline"
        message={t('entry.readOnly', { owner: owner?.invite_email ?? t('entry.unknownOwner') })}
      />
      {entry.description !== '' && <Typography selectable>{entry.description}</Typography>}
      <View>
        <ListRow title={t('entry.project')} subtitle={projectLabel || t('common.noProject')} />
        {todo && <ListRow title={t('entry.task')} subtitle={todo.title} />}
        <ListRow
          title={formatDate(entry.start, 'weekdayDayMonthYear')}
          subtitle={formatEntryTimes(entry)}
          value={entry.end === null ? undefined : formatHoursMinutes(entry.end - entry.start)}
        />
        <ListRow title={entry.is_break ? t('common.break') : billingText} />
      </View>
    </>
  );
}
