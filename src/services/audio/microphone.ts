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
    const level = getLevel(recorder);
    hasSound ||= level > 0;
    onSample(level, Date.now() - start);
    await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
  }
  return { hasSound, isTruncated: !signal.aborted };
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
    const { hasSound, isTruncated } = await sampleLevels(recorder, controls);
    await recorder.stop();
    uri ||= recorder.uri;
    // A speech model can invent text for silence.
    if (!hasSound || !uri) return { status: 'silent' };
    return { status: 'recorded', audio: await readRecordingFile(uri), isTruncated };
  } finally {
    if (uri) deleteRecordingFile(uri);
  }
}

async function recordClip(
  recorder: AudioRecorder,
  controls: RecordingControls,
): Promise<RecordingResult> {
  const { granted } = await requestRecordingPermissionsAsync();
  if (!granted) return { status: 'denied' };
  if (controls.signal.aborted) return { status: 'silent' };
  try {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await setIsAudioActiveAsync(true);
    return await captureClip(recorder, controls);
  } finally {
    await Promise.allSettled([
      setAudioModeAsync({ allowsRecording: false }),
      setIsAudioActiveAsync(false),
    ]);
  }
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
