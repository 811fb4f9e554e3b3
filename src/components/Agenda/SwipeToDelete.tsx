import { useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DISABLED_OPACITY, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

/** The movement, in dp, after which a touch is a swipe if horizontal and a scroll if vertical. */
const ACTIVATION_DISTANCE = 14;
const DELETE_DISTANCE = 112;
const SLIDE_TIMING = { duration: 150 };

interface SwipeToDeleteProps {
  entryId: string;
  /** The row's horizontal position; 0 at rest. */
  offsetX: SharedValue<number>;
  isEnabled: boolean;
  onDelete: () => void;
  children: ReactNode;
}

/** Calls `onDelete` when `children` are swiped far enough to the left and released. */
export function SwipeToDelete({
  entryId,
  offsetX,
  isEnabled,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  // Few rows are ever swiped, so the label mounts with the first swipe.
  const [hasSwiped, setHasSwiped] = useState(false);

  // The list reuses this view for other entries, even during a swipe if sync removes the swiped one.
  const swipedEntryId = useSharedValue(entryId);
  useLayoutEffect(() => offsetX.set(0), [entryId, offsetX]);

  function handleSlideOut() {
    onDelete();
    // The row stays if the deletion is refused.
    offsetX.set(withTiming(0));
  }

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${entryId}`)
    .enabled(isEnabled)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => {
      swipedEntryId.set(entryId);
      scheduleOnRN(setHasSwiped, true);
    })
    .onUpdate((event) => offsetX.set(Math.min(event.translationX, 0)))
    .onEnd((event, isReleased) => {
      const shouldDelete =
        isReleased && swipedEntryId.get() === entryId && event.translationX <= -DELETE_DISTANCE;
      offsetX.set(
        withTiming(shouldDelete ? -width : 0, SLIDE_TIMING, () => {
          if (shouldDelete) scheduleOnRN(handleSlideOut);
        }),
      );
    });

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={rowStyle}>
          {children}
          <View aria-hidden style={styles.action}>
            {hasSwiped && <DeleteLabel offsetX={offsetX} />}
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

function DeleteLabel({ offsetX }: Pick<SwipeToDeleteProps, 'offsetX'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const labelStyle = useAnimatedStyle(() => ({
    opacity: offsetX.get() <= -DELETE_DISTANCE ? 1 : DISABLED_OPACITY,
  }));
  return (
    <Animated.View style={[styles.label, labelStyle]}>
      <Icon name="trash-outline" size={20} color="dangerText" />
      <Typography weight="medium" color="dangerText">
        {t('common.delete')}
      </Typography>
    </Animated.View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    backgroundColor: palette.dangerTint,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: SPACING.lg },
}));
