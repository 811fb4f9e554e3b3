import type { AudioMode } from 'expo-audio';
import { useEffect } from 'react';

// Replaces expo-audio, whose native module is required at import.

const DEFAULT_STATE = {
  isGranted: true,
  decibels: -20,
  isRecording: false,
  isReleased: false,
  isSessionActive: false,
  audioMode: null as Partial<AudioMode> | null,
};

export const fakeMicrophone = { ...DEFAULT_STATE };

export function resetFakeMicrophone() {
  Object.assign(fakeMicrophone, DEFAULT_STATE);
}

function assertNotReleased() {
  if (fakeMicrophone.isReleased) throw new Error('The recorder was used after its release');
}

const recorder = {
  get uri() {
    assertNotReleased();
    return 'file:///cache/recording.m4a';
  },
  get isRecording() {
    assertNotReleased();
    return fakeMicrophone.isRecording;
  },
  async prepareToRecordAsync() {},
  record() {
    fakeMicrophone.isRecording = true;
  },
  async stop() {
    assertNotReleased();
    fakeMicrophone.isRecording = false;
  },
  getStatus: () => ({ metering: fakeMicrophone.decibels }),
};

/** Unmounting releases the native recorder, which stops it and makes later calls throw. */
function useAudioRecorder() {
  useEffect(() => {
    fakeMicrophone.isReleased = false;
    return () => {
      Object.assign(fakeMicrophone, { isReleased: true, isRecording: false });
    };
  }, []);
  return recorder;
}

export const fakeAudioModule = {
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder,
  requestRecordingPermissionsAsync: async () => ({ granted: fakeMicrophone.isGranted }),
  async setAudioModeAsync(audioMode: Partial<AudioMode>) {
    fakeMicrophone.audioMode = audioMode;
  },
  async setIsAudioActiveAsync(isActive: boolean) {
    fakeMicrophone.isSessionActive = isActive;
  },
};
