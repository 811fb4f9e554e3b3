import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { joinDetails } from '../../locales/joinDetails';
import { selectRunningEntry } from '../../store/selectors';
import { getProjectShades } from '../../theme/projectColors';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { useProjectLabel } from '../Entry/useProjectLabel';
import { ColorDot } from '../UI/ColorDot';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { ElapsedTime } from './ElapsedTime';

interface RunningTimerBarProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows the running timer, if there is one, and opens the timer sheet. */
export function RunningTimerBar({ style }: RunningTimerBarProps) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const navigation = useRootNavigation();
  const entry = useAppStore(selectRunningEntry);
  const { project } = useProjectLabel(entry?.project_id ?? null);
  if (!entry) return null;

  const color = entry.is_break ? null : project?.color;
  const shades = getProjectShades(color, scheme);
  const category = entry.is_break ? t('common.break') : project?.name;
  const name = joinDetails([entry.description.trim(), category]) || t('timer.addDetails');
  return (
    <Touchable
      aria-label={t('timer.open', { name })}
      onPress={() => navigation.navigate('Timer')}
      style={[styles.bar, { backgroundColor: shades.tint }, style]}
    >
      <ColorDot color={color} />
      <Typography
        variant="caption"
        weight="medium"
        numberOfLines={1}
        style={[styles.name, { color: shades.text }]}
      >
        {name}
      </Typography>
      <ElapsedTime start={entry.start} weight="semibold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  name: { flex: 1 },
});
