import { useTranslation } from 'react-i18next';

import type { ImportPlan } from '../../domain/csv/planImport';
import { getSpannedDates } from '../../domain/reports/dateRanges';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDateRange } from '../Report/reportFormats';
import { Button } from '../UI/Button';
import { EmptyPlaceholder } from '../UI/EmptyPlaceholder';
import { ScrollBody } from '../UI/ScrollBody';
import { ImportFooter } from './ImportFooter';

interface ImportResultProps {
  plan: ImportPlan;
  onUndo: () => void;
}

export function ImportResult({ plan, onUndo }: ImportResultProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const dateRange = getSpannedDates(plan.rows);
  return (
    <>
      <ScrollBody>
        <EmptyPlaceholder
          icon="checkmark-circle-outline"
          title={t('csvImport.imported', { count: plan.rows.length })}
          message={dateRange && formatDateRange(dateRange)}
        />
      </ScrollBody>
      <ImportFooter>
        <Button variant="secondary" label={t('csvImport.undo')} onPress={onUndo} />
        <Button
          label={t('csvImport.viewReport')}
          onPress={() => navigation.popTo('Main', { screen: 'Reports', params: dateRange })}
        />
      </ImportFooter>
    </>
  );
}
