import { ProposalReview } from '../../components/Voice/ProposalReview';
import { SpeechInput } from '../../components/Voice/SpeechInput';
import { TypedInput } from '../../components/Voice/TypedInput';
import { useCommandInput } from '../../components/Voice/useCommandInput';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePromptReply } from '../../hooks/usePrompt';
import type { ReportParams } from '../../types/mainTabRoutes';
import type { RootScreenProps } from '../../types/routes';

export function VoiceSheet({ route, navigation }: RootScreenProps<'Voice'>) {
  const closeSheet = usePromptReply(route);
  const input = useCommandInput();
  const allowClose = useDiscardGuard(input.transcript.trim() !== '');

  function handleApplied(report: ReportParams | undefined) {
    allowClose();
    if (report) navigation.popTo('Main', { screen: 'Reports', params: report });
    else closeSheet();
  }

  if (input.parsed) {
    return (
      <ProposalReview
        parsed={input.parsed}
        onEditTranscript={input.showTextBox}
        onApplied={handleApplied}
        onClose={closeSheet}
      />
    );
  }
  return input.isTyping ? (
    <TypedInput input={input} onClose={closeSheet} />
  ) : (
    <SpeechInput input={input} onClose={closeSheet} />
  );
}
