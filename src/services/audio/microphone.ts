import {
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useCallback } from 'react';
import { Platform } from 'react-native';

import type { AudioClip } from '../../domain/callables/voice';
import { MS_PER_MINUTE } from '../../domain/time/units';
import { deleteRecordingFile, readRecordingFile } from './recordingFiles';

export const MAX_RECORDING_DURATION_MS = MS_PER_MINUTE;
const SAMPLE_INTERVAL_MS = 80;
const SILENCE_DECIBELS = -55;

/** Mono AAC. The LOW_QUALITY preset gives 3GP on Android, which speech servers reject. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 48_000,
  isMeteringEnabled: true,
  // Without the preset's `bitsPerSecond`, of which Chromium gives only a tenth to audio.
  web: { mimeType: 'audio/webm' },
};

export type RecordingResult =
  | { status: 'recorded'; audio: AudioClip; isTruncated: boolean }
  | { status: 'denied' | 'unavailable' | 'interrupted' | 'silent' };

interface RecordingControls {
  /** Ends the recording. */
  signal: AbortSignal;
  /** `level` runs from 0 for silence to 1 for full scale. */
  onSample: (level: number, elapsedMs: number) => void;
}

function getLevel(recorder: AudioRecorder): number {
  const decibels = recorder.getStatus().metering ?? SILENCE_DECIBELS;
  return Math.min(Math.max(1 - decibels / SILENCE_DECIBELS, 0), 1);
}

/** Reports the level until the recording ends, and resolves to how it ended. */
async function sampleLevels(recorder: AudioRecorder, { signal, onSample }: RecordingControls) {
  const start = Date.now();
  let hasSound = false;
  while (!signal.aborted && Date.now() - start < MAX_RECORDING_DURATION_MS) {
    // A call, an alarm or Siri pauses the recorder without an event or a move to the background.
    if (!recorder.isRecording) return 'interrupted';
    const level = getLevel(recorder);
    hasSound ||= level > 0;
    onSample(level, Date.now() - start);
    await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
  }
  // A speech model can invent text for silence.
  if (!hasSound) return 'silent';
  return signal.aborted ? 'finished' : 'truncated';
}

async function captureClip(
  recorder: AudioRecorder,
  controls: RecordingControls,
): Promise<RecordingResult> {
  await recorder.prepareToRecordAsync();
  // A phone names the file now and a browser after `stop`. An unmounted recorder cannot be read.
  let uri = recorder.uri;
  try {
    recorder.record();
    const outcome = await sampleLevels(recorder, controls);
    await recorder.stop();
    uri ||= recorder.uri;
    if (outcome === 'interrupted' || outcome === 'silent') return { status: outcome };
    if (!uri) return { status: 'unavailable' };
    const isTruncated = outcome === 'truncated';
    return { status: 'recorded', audio: await readRecordingFile(uri), isTruncated };
  } finally {
    if (uri) deleteRecordingFile(uri);
  }
}

/** Runs `capture` in an iOS recording session, which pauses other apps' audio until it ends. */
async function runInAudioSession(capture: () => Promise<RecordingResult>) {
  try {
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
    return await capture();
  } finally {
    await Promise.allSettled([
      setIsAudioActiveAsync(false),
      setAudioModeAsync({ allowsRecording: false }),
    ]);
  }
}

async function recordClip(
  recorder: AudioRecorder,
  controls: RecordingControls,
): Promise<RecordingResult> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) return { status: 'denied' };
  if (controls.signal.aborted) return { status: 'silent' };
  const capture = () => captureClip(recorder, controls);
  // Android's recorder needs no audio mode, and setting one turns the speakerphone on.
  return Platform.OS === 'ios' ? runInAudioSession(capture) : capture();
}

/**
 * Returns a function that records one clip and never rejects. By the time that it resolves, the
 * microphone is released and the file is deleted.
 */
export function useRecordClip(): (controls: RecordingControls) => Promise<RecordingResult> {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return useCallback(
    (controls) => recordClip(recorder, controls).catch(() => ({ status: 'unavailable' })),
    [recorder],
  );
}
