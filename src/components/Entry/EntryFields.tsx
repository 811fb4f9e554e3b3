import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getProjectAssignmentFields } from '../../domain/entries/entryFields';
import type { TimerFields } from '../../domain/timer/timerChanges';
import { SwitchRow } from '../UI/SwitchRow';
import { DescriptionField } from './DescriptionField';
import { ProjectField } from './ProjectField';
import { TodoField } from './TodoField';

interface EntryFieldsProps {
  fields: TimerFields;
  onChange: (fields: Partial<TimerFields>) => void;
  /** The time fields, which differ between a finished entry and a running timer. */
  children: ReactNode;
}

/** The fields that the entry editor and the timer sheet share. */
export function EntryFields({ fields, onChange, children }: EntryFieldsProps) {
  const { t } = useTranslation();
  return (
    <>
      <DescriptionField fields={fields} onChange={onChange} />
      <ProjectField
        projectId={fields.project_id}
        onChange={(project) => onChange(getProjectAssignmentFields(project))}
      />
      <TodoField
        projectId={fields.project_id}
        todoId={fields.task_id}
        onChange={(task_id) => onChange({ task_id })}
      />
      {children}
      <View>
        <SwitchRow
          title={t('entry.billable')}
          icon="cash-outline"
          value={fields.billable && !fields.is_break}
          isDisabled={fields.is_break}
          onChange={(billable) => onChange({ billable })}
        />
        <SwitchRow
          title={t('common.break')}
          subtitle={fields.is_break ? t('entry.breakHint') : undefined}
          icon="cafe-outline"
          value={fields.is_break}
          onChange={(is_break) => onChange({ is_break })}
        />
      </View>
    </>
  );
}
