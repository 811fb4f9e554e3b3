import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/UI/Button';
import { ChoiceChips } from '../../components/UI/ChoiceChips';
import { IsoDateField } from '../../components/UI/IsoDateField';
import { SectionHeading } from '../../components/UI/SectionHeading';
import { Sheet } from '../../components/UI/Sheet';
import { RANGE_PRESETS, findPreset, getPresetRange } from '../../domain/reports/dateRanges';
import { isReportDate } from '../../domain/reports/reportFilter';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { usePromptReply } from '../../hooks/usePrompt';
import { SPACING } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes';

const EDGES = ['from', 'to'] as const;
const MIN_FIELD_WIDTH = 160;

export function ReportRangeSheet({ route }: RootScreenProps<'ReportRange'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const today = useToday();
  const weekStart = useAppStore((state) => state.workspace.week_start);
  const [range, setRange] = useState({ from: route.params.from, to: route.params.to });

  function getError(edge: (typeof EDGES)[number]): string | undefined {
    if (!isReportDate(range[edge])) return t('reportRange.outOfBounds');
    return edge === 'to' && range.to < range.from ? t('reportRange.reversed') : undefined;
  }

  return (
    <Sheet
      title={t('reportRange.title')}
      onClose={() => sendReply()}
      footer={
        <Button
          label={t('reportRange.apply')}
          isDisabled={EDGES.some(getError)}
          onPress={() => sendReply(range)}
        />
      }
    >
      <ChoiceChips
        label={t('reportRange.presets')}
        options={RANGE_PRESETS.map((value) => ({ value, label: t(`reportRange.preset.${value}`) }))}
        value={findPreset(range, today, weekStart)}
        onChange={(preset) => sendReply(getPresetRange(preset, today, weekStart))}
      />
      <SectionHeading title={t('reportRange.custom')} />
      <View style={styles.fields}>
        {EDGES.map((edge) => (
          <IsoDateField
            key={edge}
            label={t(`reportRange.${edge}`)}
            value={range[edge]}
            error={getError(edge)}
            onChange={(isoDate) => setRange({ ...range, [edge]: isoDate })}
            containerStyle={styles.field}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
});
