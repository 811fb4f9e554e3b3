import { useTranslation } from 'react-i18next';

import { Button } from '../UI/Button';
import { LoadingPlaceholder } from '../UI/LoadingPlaceholder';
import { Sheet } from '../UI/Sheet';
import { Typography } from '../UI/Typography';
import { RecordingCapsule } from './RecordingCapsule';
import type { CommandInputState } from './useCommandInput';

interface SpeechInputProps {
  input: CommandInputState;
  onClose: () => void;
}

export function SpeechInput({ input, onClose }: SpeechInputProps) {
  const { t } = useTranslation();
  const footer = (
    <Button
      label={t('voice.typeInstead')}
      icon="create-outline"
      variant="secondary"
      isCompact
      onPress={input.showTextBox}
    />
  );
  return (
    <Sheet title={t('voice.title')} onClose={onClose} footer={footer}>
      {input.hasTranscriber && !input.isPending ? (
        <>
          <RecordingCapsule onFinish={input.finishRecording} />
          <Typography variant="caption" color="textSecondary" isCentered>
            {t('voice.example')}
          </Typography>
        </>
      ) : (
        <LoadingPlaceholder
          message={t(input.isPending ? 'voice.transcribing' : 'voice.preparing')}
        />
      )}
    </Sheet>
  );
}
