import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClockTime, formatDate } from '../../locales/dateFormats';
import { joinDetails } from '../../locales/joinDetails';
import type { RewriteBatchItem } from '../../store/createRewriteBatch';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Notice } from '../UI/Notice';
import { StatusTag } from '../UI/StatusTag';
import { Typography } from '../UI/Typography';
import { getAiFailureMessage } from './getAiFailureMessage';
import { MarkedText } from './MarkedText';
import { MismatchNotice } from './MismatchNotice';
import { RewritingIndicator } from './RewritingIndicator';
import { useComparison } from './useComparison';

interface RewriteBatchCardProps {
  item: RewriteBatchItem;
  onAccept: (proposal: string) => void;
  onEdit: (proposal: string) => void;
}

export function RewriteBatchCard(props: RewriteBatchCardProps) {
  const { t } = useTranslation();
  const { start, input, outcome } = props.item;
  return (
    <Card style={styles.card}>
      <Typography variant="label" color="textSecondary" numberOfLines={1}>
        {joinDetails([
          formatDate(start, 'weekdayDayMonth'),
          formatClockTime(start),
          input.projectName ?? t('common.noProject'),
        ])}
      </Typography>
      {outcome.status === 'proposed' || outcome.status === 'mismatched' ? (
        <ItemProposal {...props} proposal={outcome.text} />
      ) : (
        <>
          <Typography>{outcome.status === 'accepted' ? outcome.text : input.text}</Typography>
          <ItemStatus outcome={outcome} />
        </>
      )}
    </Card>
  );
}

function ItemProposal({
  item,
  proposal,
  onAccept,
  onEdit,
}: RewriteBatchCardProps & { proposal: string }) {
  const { t } = useTranslation();
  const { originalSpans, proposalSpans, mismatches, hasMismatch } = useComparison(
    item.input.text,
    proposal,
  );
  return (
    <>
      <MarkedText side="original" variant="caption" spans={originalSpans} />
      <MarkedText side="proposal" spans={proposalSpans} />
      <MismatchNotice mismatches={mismatches} />
      <View style={[styles.row, styles.actions]}>
        <Button
          label={t('common.edit')}
          variant={hasMismatch ? 'primary' : 'text'}
          isCompact
          onPress={() => onEdit(proposal)}
        />
        <Button
          label={t(hasMismatch ? 'rewrite.acceptAnyway' : 'rewrite.accept')}
          variant="secondary"
          isCompact
          onPress={() => onAccept(proposal)}
        />
      </View>
    </>
  );
}

function ItemStatus({ outcome }: Pick<RewriteBatchItem, 'outcome'>) {
  const { t } = useTranslation();
  switch (outcome.status) {
    case 'loading':
      return <RewritingIndicator />;
    case 'failed':
      return <Notice tone="warning" message={getAiFailureMessage(outcome.reason)} />;
    case 'outdated':
      return <Notice tone="warning" message={t('rewrite.outdated')} />;
    case 'accepted':
      return (
        <View style={styles.row}>
          <StatusTag tone="success" icon="checkmark" label={t('rewriteAll.accepted')} />
        </View>
      );
    case 'queued':
    case 'cancelled':
    case 'unchanged':
      return (
        <View style={styles.row}>
          <StatusTag label={t(`rewriteAll.${outcome.status}`)} />
        </View>
      );
    default:
      return null;
  }
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  actions: { justifyContent: 'flex-end' },
});
