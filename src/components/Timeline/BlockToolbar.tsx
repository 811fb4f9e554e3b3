import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, ScrollView, View } from 'react-native';

import { isFinishedEntry, type TimeEntry } from '../../domain/documents/timeEntry';
import { findDefaultSplitTime } from '../../domain/timeline/entryActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { useRewriteDisabledReason } from '../Rewrite/useRewriteDisabledReason';
import { useRewriteEntry } from '../Rewrite/useRewriteEntry';
import { WEEK_SELECTOR_HEIGHT } from './gridDimensions';
import { ToolbarAction } from './ToolbarAction';
import { useSelectionActions } from './useSelectionActions';

interface BlockToolbarProps {
  entry: TimeEntry;
  date: string;
  onSelect: (entryId: string | null) => void;
}

export function BlockToolbar({ entry, date, onSelect }: BlockToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const actions = useSelectionActions(date, onSelect);
  const rewriteEntry = useRewriteEntry();
  const rewriteDisabledReason = useRewriteDisabledReason([entry]);

  // Android's back button ends the selection before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onSelect(null);
        return true;
      });
      return () => subscription.remove();
    }, [onSelect]),
  );

  return (
    <View role="toolbar" aria-label={t('timeline.actions.toolbar')} style={styles.toolbar}>
      <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.actions}>
        {isFinishedEntry(entry) && (
          <>
            <ToolbarAction
              icon="play-outline"
              text={t('timeline.actions.continue')}
              onPress={() => actions.continueEntry(entry)}
            />
            <ToolbarAction
              icon="cut-outline"
              text={t('timeline.actions.split')}
              isDisabled={findDefaultSplitTime(entry) === null}
              onPress={() => navigation.navigate('SplitEntry', { entryId: entry.id })}
            />
            <ToolbarAction
              icon="copy-outline"
              text={t('timeline.actions.duplicate')}
              onPress={() => actions.duplicateEntry(entry)}
            />
            <ToolbarAction
              icon="calendar-number-outline"
              text={t('timeline.actions.move')}
              label={t('timeline.actions.moveToDay')}
              onPress={() => actions.moveToDay(entry)}
            />
          </>
        )}
        <ToolbarAction
          icon={entry.is_break ? 'briefcase-outline' : 'cafe-outline'}
          text={t(entry.is_break ? 'timeline.actions.work' : 'timeline.actions.break')}
          label={t(entry.is_break ? 'timeline.actions.markWork' : 'timeline.actions.markBreak')}
          onPress={() => actions.toggleBreak(entry)}
        />
        <ToolbarAction
          icon="sparkles-outline"
          text={rewriteDisabledReason?.shortText ?? t('timeline.actions.rewrite')}
          label={rewriteDisabledReason?.text}
          isDisabled={rewriteDisabledReason !== null}
          onPress={() => rewriteEntry(entry)}
        />
        <ToolbarAction
          icon="trash-outline"
          text={t('common.delete')}
          color="dangerText"
          onPress={() => actions.deleteEntry(entry)}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  toolbar: {
    height: WEEK_SELECTOR_HEIGHT - SPACING.sm,
    marginBottom: SPACING.sm,
    backgroundColor: palette.surfaceMuted,
  },
  actions: { flexGrow: 1 },
}));
