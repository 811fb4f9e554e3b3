import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { MAX_TRANSCRIPT_LENGTH } from '../../domain/callables/voice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Button } from '../UI/Button';
import { IconButton } from '../UI/IconButton';
import { Notice } from '../UI/Notice';
import { OfflineNotice } from '../UI/OfflineNotice';
import { Sheet } from '../UI/Sheet';
import { TextField } from '../UI/TextField';
import type { CommandInputState } from './useCommandInput';

interface TypedInputProps {
  input: CommandInputState;
  onClose: () => void;
}

export function TypedInput({ input, onClose }: TypedInputProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { transcript, notice, hasTranscriber } = input;
  const isTooLong = transcript.length > MAX_TRANSCRIPT_LENGTH;

  function getNoticeAction() {
    const clip = notice?.clip;
    if (clip) return { label: t('common.tryAgain'), onPress: () => input.transcribeClip(clip) };
    // A web page cannot open the browser's settings.
    if (!notice?.isMicrophoneDenied || Platform.OS === 'web') return undefined;
    return { label: t('voice.openSettings'), onPress: () => Linking.openSettings() };
  }

  return (
    <Sheet
      title={t('voice.title')}
      onClose={onClose}
      headerActions={
        hasTranscriber && (
          <IconButton
            icon="mic-outline"
            label={t('voice.speakInstead')}
            isDisabled={!isOnline}
            onPress={input.startRecording}
          />
        )
      }
      footer={
        <Button
          label={t('voice.continue')}
          isDisabled={!isOnline || isTooLong || transcript.trim() === ''}
          isLoading={input.isPending}
          onPress={input.submitTranscript}
        />
      }
    >
      {!isOnline && <OfflineNotice message={t('ai.offline')} />}
      {notice && <Notice tone={notice.tone} message={notice.message} action={getNoticeAction()} />}
      {!notice && hasTranscriber === false && (
        <Notice icon="mic-off-outline" message={t('voice.notices.noTranscriber')} />
      )}
      <TextField
        label={t('voice.command')}
        placeholder={t('voice.commandPlaceholder')}
        hint={t('voice.commandHint')}
        error={isTooLong ? t('voice.commandTooLong') : undefined}
        value={transcript}
        onChangeText={input.changeTranscript}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
