// Replaces expo-audio, whose native module is required at import.

const DEFAULT_STATE = {
  isGranted: true,
  decibels: -20,
  isRecording: false,
  isSessionActive: false,
};

export const fakeMicrophone = { ...DEFAULT_STATE };

export function resetFakeMicrophone() {
  Object.assign(fakeMicrophone, DEFAULT_STATE);
}

const recorder = {
  uri: 'file:///cache/recording.m4a',
  async prepareToRecordAsync() {},
  record() {
    fakeMicrophone.isRecording = true;
  },
  async stop() {
    fakeMicrophone.isRecording = false;
  },
  getStatus: () => ({ metering: fakeMicrophone.decibels }),
};

export const fakeAudioModule = {
  RecordingPresets: { HIGH_QUALITY: {} },
  useAudioRecorder: () => recorder,
  requestRecordingPermissionsAsync: async () => ({ granted: fakeMicrophone.isGranted }),
  async setAudioModeAsync() {},
  async setIsAudioActiveAsync(isActive: boolean) {
    fakeMicrophone.isSessionActive = isActive;
  },
};
