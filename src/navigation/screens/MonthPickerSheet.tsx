import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../components/Timeline/gridDimensions';
import { MonthGrid } from '../../components/Timeline/MonthGrid';
import { Button } from '../../components/UI/Button';
import { IconButton } from '../../components/UI/IconButton';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { getMonthStartDate } from '../../domain/timeline/calendarDates';
import { useToday } from '../../hooks/useClock';
import { usePromptReply } from '../../hooks/usePrompt';
import { formatDate } from '../../locales/dateFormats';
import { SPACING } from '../../theme/tokens';
import type { RootScreenProps } from '../../types/routes';

export function MonthPickerSheet({ route }: RootScreenProps<'MonthPicker'>) {
  const { t } = useTranslation();
  const { selectedDate, title = t('timeline.monthPicker.title') } = route.params;
  const sendReply = usePromptReply(route);
  const today = useToday();
  const [month, setMonth] = useState(() => getMonthStartDate(selectedDate));
  const shiftMonth = (monthCount: number) => setMonth(getMonthStartDate(month, monthCount));

  return (
    <Sheet
      title={title}
      onClose={() => sendReply()}
      footer={
        <Button
          label={t('timeline.today')}
          variant="secondary"
          isCompact
          onPress={() => sendReply({ date: today })}
        />
      }
    >
      <View style={styles.monthRow}>
        <IconButton
          icon="play-back-outline"
          color="textSecondary"
          label={t('timeline.monthPicker.previousYear')}
          onPress={() => shiftMonth(-12)}
        />
        <IconButton
          icon="chevron-back"
          label={t('timeline.monthPicker.previous')}
          onPress={() => shiftMonth(-1)}
        />
        <Typography
          aria-live="polite"
          weight="semibold"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.month}
        >
          {formatDate(month, 'monthYear')}
        </Typography>
        <IconButton
          icon="chevron-forward"
          label={t('timeline.monthPicker.next')}
          onPress={() => shiftMonth(1)}
        />
        <IconButton
          icon="play-forward-outline"
          color="textSecondary"
          label={t('timeline.monthPicker.nextYear')}
          onPress={() => shiftMonth(12)}
        />
      </View>
      <MonthGrid
        month={month}
        selectedDate={selectedDate}
        onSelect={(date) => sendReply({ date })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  monthRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.lg },
  month: { flex: 1 },
});
