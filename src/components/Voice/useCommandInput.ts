import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PARSE_VOICE, TRANSCRIBE_AUDIO, type AudioClip } from '../../domain/callables/voice';
import type { VoiceCommand } from '../../domain/documents/voiceCommand';
import { buildCommandInput } from '../../domain/voice/catalog';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import type { RecordingResult } from '../../services/audio/microphone';
import { getAiFailureMessage } from '../Rewrite/getAiFailureMessage';
import { formatDiscardReasons } from './proposalText';
import { useLatestRequest } from './useLatestRequest';
import { useTranscriberStatus } from './useTranscriberStatus';

export interface ParsedCommand {
  command: VoiceCommand;
  discardReasons: string[];
  /** When the command was sent. Timers start and stop at this time. */
  sentAt: number;
}

interface InputNotice {
  tone: 'warning' | 'danger';
  message: string;
  isMicrophoneDenied?: boolean;
  /** The clip of a failed transcription, which stays in memory for a retry. */
  clip?: Clip;
}

interface Clip {
  audio: AudioClip;
  isTruncated: boolean;
}

export type CommandInputState = ReturnType<typeof useCommandInput>;

/** Takes a command from speech or typing to `parsed`. */
export function useCommandInput() {
  const { t } = useTranslation();
  const { callFunction } = useServices();
  const store = useAppStoreApi();
  const workspaceId = useAppStore((state) => state.workspace.id);
  const hasTranscriber = useTranscriberStatus();
  const { isPending, runRequest, cancelRequest } = useLatestRequest();
  const [isTyping, setIsTyping] = useState(hasTranscriber === false);
  const [transcript, setTranscript] = useState('');
  const [notice, setNotice] = useState<InputNotice | null>(null);
  const [parsed, setParsed] = useState<ParsedCommand | null>(null);

  function showTextBox(newNotice: InputNotice | null = null) {
    cancelRequest();
    setIsTyping(true);
    setParsed(null);
    setNotice(newNotice);
  }

  async function parseTranscript(text: string) {
    setNotice(null);
    const sentAt = Date.now();
    const input = buildCommandInput(text, { ...store.getState(), now: sentAt });
    const result = await runRequest(() => callFunction(PARSE_VOICE, { ...input, workspaceId }));
    if (!result) return;
    if (result.status === 'failed') {
      setNotice({ tone: 'danger', message: getAiFailureMessage(result.reason) });
      return;
    }
    const { command, discardReasons } = result.data;
    if (command) setParsed({ command, discardReasons, sentAt });
    else
      setNotice({
        tone: 'warning',
        message: formatDiscardReasons(discardReasons) || t('voice.notices.noAction'),
      });
  }

  async function transcribeClip(clip: Clip) {
    setNotice(null);
    const result = await runRequest(() =>
      callFunction(TRANSCRIBE_AUDIO, { audio: clip.audio, workspaceId }),
    );
    if (!result) return;
    if (result.status === 'failed') {
      showTextBox({ tone: 'danger', message: getAiFailureMessage(result.reason), clip });
    } else if (result.data.transcript === '') {
      showTextBox({ tone: 'warning', message: t('voice.notices.silent') });
    } else {
      // Speech continues the text in the box, as a keyboard's dictation does.
      const text = `${transcript.trim()} ${result.data.transcript}`.trim();
      setTranscript(text);
      showTextBox(
        clip.isTruncated ? { tone: 'warning', message: t('voice.notices.timeLimit') } : null,
      );
      if (!clip.isTruncated && transcript.trim() === '') await parseTranscript(text);
    }
  }

  return {
    hasTranscriber,
    isTyping: isTyping || hasTranscriber === false,
    isPending,
    transcript,
    notice,
    parsed,
    showTextBox,
    transcribeClip,
    submitTranscript: () => parseTranscript(transcript),
    changeTranscript(text: string) {
      cancelRequest();
      setIsTyping(true);
      setTranscript(text);
    },
    startRecording() {
      cancelRequest();
      setIsTyping(false);
    },
    finishRecording(result: RecordingResult) {
      if (result.status === 'recorded') {
        void transcribeClip(result);
        return;
      }
      const message = t(`voice.notices.${result.status}`);
      showTextBox({ tone: 'warning', message, isMicrophoneDenied: result.status === 'denied' });
    },
  };
}
