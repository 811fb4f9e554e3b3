import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View, useWindowDimensions } from 'react-native';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { useChoice } from '../../hooks/useChoice';
import { SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { useStableCallback } from './gestures/useStableCallback';
import { MAX_GRID_FONT_SCALE, WEEK_SELECTOR_HEIGHT } from './gridDimensions';
import { ToolbarAction } from './ToolbarAction';
import { useToolbarActions } from './useToolbarActions';

/** The average width that keeps neighbouring labels apart at the default text size. */
const ACTION_WIDTH = 51;
/** More and Delete. */
const FIXED_ACTION_COUNT = 2;

interface BlockToolbarProps {
  entry: TimeEntry;
  date: string;
  onSelect: (entryId: string | null) => void;
}

/** The actions on the selected block. Those that do not fit move into a list behind More. */
export function BlockToolbar({ entry, date, onSelect }: BlockToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const askChoice = useChoice();
  const { editActions, deleteAction } = useToolbarActions(entry, date, onSelect);
  const capacity = Math.floor(width / (ACTION_WIDTH * Math.min(fontScale, MAX_GRID_FONT_SCALE)));
  const visibleCount =
    editActions.length < capacity ? editActions.length : capacity - FIXED_ACTION_COUNT;
  const overflowActions = editActions.slice(visibleCount).filter(({ isDisabled }) => !isDisabled);

  // Uses the latest actions, because sync may change the entry while the list is open.
  const runAction = useStableCallback((text: string | undefined) =>
    editActions.find((action) => action.text === text)?.onPress(),
  );

  async function handleMore() {
    const choices = overflowActions.map(({ text, label = text }) => ({ value: text, label }));
    runAction(await askChoice({ title: t('timeline.actions.moreActions'), choices }));
  }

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
      {editActions.slice(0, visibleCount).map((action, index) => (
        <ToolbarAction key={index} {...action} />
      ))}
      {overflowActions.length > 0 && (
        <ToolbarAction
          icon="ellipsis-horizontal"
          text={t('timeline.actions.more')}
          label={t('timeline.actions.moreActions')}
          onPress={handleMore}
        />
      )}
      <ToolbarAction {...deleteAction} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  toolbar: {
    height: WEEK_SELECTOR_HEIGHT - SPACING.sm,
    flexDirection: 'row',
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    backgroundColor: palette.surfaceMuted,
  },
}));
