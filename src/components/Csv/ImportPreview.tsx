import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ImportPlan } from '../../domain/csv/planImport';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { ChoiceChips } from '../UI/ChoiceChips';
import { RecyclingList } from '../UI/RecyclingList';
import { ImportFooter } from './ImportFooter';
import { ImportPreviewRow, type PreviewItem } from './ImportPreviewRow';
import { ImportSummary } from './ImportSummary';

const SECTIONS = ['rows', 'skippedRows', 'newItems'] as const;

interface ImportPreviewProps {
  plan: ImportPlan;
  onConfirm: () => void;
  onChooseFile: () => void;
}

export function ImportPreview({ plan, onConfirm, onChooseFile }: ImportPreviewProps) {
  const { t } = useTranslation();
  const options = SECTIONS.filter((value) => plan[value].length > 0).map((value) => ({
    value,
    label: t(`csvImport.preview.section.${value}`, { total: plan[value].length }),
  }));
  const [section, setSection] = useState(options[0]?.value ?? 'rows');

  return (
    <>
      <RecyclingList<PreviewItem>
        data={plan[section]}
        renderItem={({ item }) => <ImportPreviewRow item={item} />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ImportSummary plan={plan} />
            <ChoiceChips
              label={t('csvImport.preview.sections')}
              options={options}
              value={section}
              onChange={setSection}
            />
          </View>
        }
      />
      <ImportFooter>
        {plan.rows.length > 0 ? (
          <Button
            label={t('csvImport.preview.confirm', { count: plan.rows.length })}
            onPress={onConfirm}
          />
        ) : (
          <Button label={t('csvImport.chooseAnother')} onPress={onChooseFile} />
        )}
      </ImportFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
});
