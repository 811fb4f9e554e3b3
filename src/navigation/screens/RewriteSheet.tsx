import { useTranslation } from 'react-i18next';

import { ComparisonPanel } from '../../components/Rewrite/ComparisonPanel';
import { getAiFailureMessage } from '../../components/Rewrite/getAiFailureMessage';
import { MarkedText } from '../../components/Rewrite/MarkedText';
import { MismatchNotice } from '../../components/Rewrite/MismatchNotice';
import { ProposalActions } from '../../components/Rewrite/ProposalActions';
import { RewritingIndicator } from '../../components/Rewrite/RewritingIndicator';
import { StyleSelector } from '../../components/Rewrite/StyleSelector';
import { useComparison } from '../../components/Rewrite/useComparison';
import { useRewriteProposal } from '../../components/Rewrite/useRewriteProposal';
import { Notice } from '../../components/UI/Notice';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { usePrompt, usePromptReply } from '../../hooks/usePrompt';
import type { RootScreenProps } from '../../types/routes';

export function RewriteSheet({ route, navigation }: RootScreenProps<'Rewrite'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const openPrompt = usePrompt();
  const { style, result, requestProposal } = useRewriteProposal(route.params);
  const original = route.params.text;
  const proposal = result?.status === 'ok' ? result.data.text : original;
  const { originalSpans, proposalSpans, mismatches, hasMismatch } = useComparison(
    original,
    proposal,
  );

  async function handleEdit() {
    // The second tap of a double tap arrives when the editor is already open.
    if (!navigation.isFocused()) return;
    const editedText = await openPrompt('RewriteEditor', { original, proposal });
    if (editedText !== undefined) sendReply(editedText);
  }

  return (
    <Sheet
      title={t('rewrite.action')}
      onClose={() => sendReply()}
      footer={
        <ProposalActions
          state={hasMismatch ? 'mismatched' : (result?.status ?? 'loading')}
          onAccept={() => sendReply(proposal)}
          onEdit={handleEdit}
          onRetry={() => requestProposal()}
          onCancel={() => sendReply()}
        />
      }
    >
      <ComparisonPanel side="original">
        <MarkedText side="original" spans={originalSpans} />
      </ComparisonPanel>
      <MismatchNotice mismatches={mismatches} />
      {result?.status === 'failed' ? (
        <Notice tone="danger" message={getAiFailureMessage(result.reason)} />
      ) : (
        <ComparisonPanel side="proposal">
          {result ? <MarkedText side="proposal" spans={proposalSpans} /> : <RewritingIndicator />}
          {result && !hasMismatch && (
            <Typography variant="caption" color="textSecondary">
              {t(proposal === original ? 'rewrite.unchanged' : 'rewrite.factsKept')}
            </Typography>
          )}
        </ComparisonPanel>
      )}
      <StyleSelector projectId={route.params.projectId} value={style} onChange={requestProposal} />
    </Sheet>
  );
}
