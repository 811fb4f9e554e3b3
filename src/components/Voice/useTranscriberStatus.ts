import { useEffect, useState } from 'react';

import { GET_TRANSCRIBER_STATUS } from '../../domain/callables/voice';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectPreference, type Preference } from '../../store/preferences';

/** The server's last answer, so that only the first command on a device waits for one. */
const HAS_TRANSCRIBER_PREFERENCE: Preference<boolean | null> = {
  key: 'hasTranscriber',
  defaultValue: null,
};

/** Returns whether the server can transcribe audio, or null while that is unknown. */
export function useTranscriberStatus(): boolean | null {
  const { callFunction } = useServices();
  const store = useAppStoreApi();
  const [hasTranscriber, setHasTranscriber] = useState(() =>
    selectPreference(store.getState(), HAS_TRANSCRIBER_PREFERENCE),
  );

  useEffect(() => {
    void callFunction(GET_TRANSCRIBER_STATUS, {}).then((result) => {
      if (result.status === 'failed') {
        // `transcribeAudio` reports its own failure, and keeps the clip for a retry.
        setHasTranscriber((previous) => previous ?? true);
        return;
      }
      setHasTranscriber(result.data.isConfigured);
      void store.getState().setPreference(HAS_TRANSCRIBER_PREFERENCE, result.data.isConfigured);
    });
  }, [callFunction, store]);

  return hasTranscriber;
}
