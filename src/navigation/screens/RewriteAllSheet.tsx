import { useTranslation } from 'react-i18next';

import { RewriteBatchCard } from '../../components/Rewrite/RewriteBatchCard';
import { RewriteBatchProgress } from '../../components/Rewrite/RewriteBatchProgress';
import { useRewriteBatch } from '../../components/Rewrite/useRewriteBatch';
import { Button } from '../../components/UI/Button';
import { RecyclingList } from '../../components/UI/RecyclingList';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { usePrompt, usePromptReply } from '../../hooks/usePrompt';
import { isItemPending, type RewriteBatchItem } from '../../store/createRewriteBatch';
import type { RootScreenProps } from '../../types/routes';

export function RewriteAllSheet({ route, navigation }: RootScreenProps<'RewriteAll'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const openPrompt = usePrompt();
  const { items, isPaused, startRequests, cancelRequests, acceptProposals } = useRewriteBatch(
    route.params.entryIds,
  );
  const matchingProposals = items.flatMap((item) =>
    item.outcome.status === 'proposed' ? { item, text: item.outcome.text } : [],
  );
  const mismatchedCount = items.filter(({ outcome }) => outcome.status === 'mismatched').length;

  async function handleEdit(item: RewriteBatchItem, proposal: string) {
    if (!navigation.isFocused()) return;
    const text = await openPrompt('RewriteEditor', { original: item.input.text, proposal });
    if (text !== undefined) await acceptProposals([{ item, text }]);
  }

  async function handleAcceptAll() {
    const remainingCount = items.filter(({ outcome }) => outcome.status !== 'accepted').length;
    if ((await acceptProposals(matchingProposals)) === remainingCount) sendReply();
  }

  const footer = (
    <>
      {mismatchedCount > 0 && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('rewriteAll.excluded', { count: mismatchedCount })}
        </Typography>
      )}
      {matchingProposals.length > 0 || items.some(isItemPending) ? (
        <Button
          label={t('rewriteAll.acceptAll')}
          isDisabled={matchingProposals.length === 0}
          onPress={handleAcceptAll}
        />
      ) : (
        <Button label={t('common.done')} onPress={() => sendReply()} />
      )}
    </>
  );

  return (
    <Sheet title={t('rewriteAll.title')} onClose={() => sendReply()} footer={footer} isFullHeight>
      <RewriteBatchProgress
        items={items}
        isPaused={isPaused}
        onCancel={cancelRequests}
        onRetry={startRequests}
      />
      <RecyclingList
        data={items}
        keyExtractor={(item) => item.entryId}
        renderItem={({ item }) => (
          <RewriteBatchCard
            item={item}
            onAccept={(text) => acceptProposals([{ item, text }])}
            onEdit={(proposal) => handleEdit(item, proposal)}
          />
        )}
      />
    </Sheet>
  );
}
