import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { MS_PER_SECOND } from '../../domain/time/units';
import {
  MAX_RECORDING_DURATION_MS,
  useRecordClip,
  type RecordingResult,
} from '../../services/audio/microphone';
import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { FloatingButton } from '../UI/FloatingButton';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

const VISIBLE_SAMPLE_COUNT = 22;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 40;

interface RecordingCapsuleProps {
  onFinish: (result: RecordingResult) => void;
}

/** Records while it is mounted. Unmounting discards the recording. */
export function RecordingCapsule({ onFinish }: RecordingCapsuleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const recordClip = useRecordClip();
  const isMotionReduced = useReducedMotion();
  const controllerRef = useRef<AbortController>(null);
  const [levels, setLevels] = useState(() => new Array<number>(VISIBLE_SAMPLE_COUNT).fill(0));
  const [elapsedMs, setElapsedMs] = useState(0);
  const seconds = Math.ceil((MAX_RECORDING_DURATION_MS - elapsedMs) / MS_PER_SECOND);

  const handleFinish = useEffectEvent(onFinish);
  const handleSample = useEffectEvent((level: number, sampleTimeMs: number) => {
    setLevels((previous) =>
      isMotionReduced ? previous.map(() => level) : [...previous.slice(1), level],
    );
    setElapsedMs(sampleTimeMs);
  });

  useEffect(() => {
    const controller = new AbortController();
    controllerRef.current = controller;
    let isMounted = true;
    void recordClip({
      signal: controller.signal,
      onSample: (...sample) => handleSample(...sample),
    }).then((result) => {
      if (isMounted) handleFinish(result);
    });
    return () => {
      isMounted = false;
      controller.abort();
    };
  }, [recordClip]);

  // Android also reports its permission dialog as the background, so this waits for the first samples.
  const isRecording = elapsedMs > 0;
  useEffect(() => {
    if (!isRecording) return;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'background') handleFinish({ status: 'interrupted' });
    });
    return () => subscription.remove();
  }, [isRecording]);

  return (
    <View style={styles.capsule}>
      <Icon name="mic" size={20} color={isRecording ? 'danger' : 'textTertiary'} />
      <View accessible role="img" aria-label={t('voice.listening')} style={styles.bars}>
        {levels.map((level, index) => (
          <View
            key={index}
            testID="level-bar"
            style={[styles.bar, { height: Math.max(level * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) }]}
          />
        ))}
      </View>
      <Typography
        aria-label={t('voice.remainingLabel', { seconds })}
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={1.4}
        isTabular
      >
        {t('voice.remaining', { seconds })}
      </Typography>
      <FloatingButton
        icon="checkmark"
        label={t('voice.finishRecording')}
        onPress={() => controllerRef.current?.abort()}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginTop: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.pill,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.md,
  },
  bars: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bar: { width: 3, borderRadius: RADII.pill, backgroundColor: palette.primary },
}));
