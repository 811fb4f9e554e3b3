import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getActionFormValues, reviseProposal } from '../../domain/voice/actionForm';
import type { ProposalPlan } from '../../domain/voice/proposal';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { usePrompt } from '../../hooks/usePrompt';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import type { ReportParams } from '../../types/mainTabRoutes';
import { Button } from '../UI/Button';
import { Icon } from '../UI/Icon';
import { Notice } from '../UI/Notice';
import { Sheet } from '../UI/Sheet';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { ProposalCard } from './ProposalCard';
import { formatDiscardReasons } from './proposalText';
import type { ParsedCommand } from './useCommandInput';
import { useProposals } from './useProposals';

interface ProposalReviewProps {
  parsed: ParsedCommand;
  onEditTranscript: () => void;
  onApplied: (report: ReportParams | undefined) => void;
  onClose: () => void;
}

export function ProposalReview({
  parsed,
  onEditTranscript,
  onApplied,
  onClose,
}: ProposalReviewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useRootNavigation();
  const openPrompt = usePrompt();
  const confirmDiscard = useConfirmDiscard();
  const [isEdited, setIsEdited] = useState(false);
  const { plans, updateProposal, removeProposal, applyProposals } = useProposals(parsed);
  const { transcript } = parsed.command;
  const isBlocked = plans.some((plan) => plan.error);

  async function handleEdit(plan: ProposalPlan) {
    if (!navigation.isFocused()) return;
    const action = await openPrompt('ProposalEditor', { values: getActionFormValues(plan) });
    if (!action) return;
    setIsEdited(true);
    updateProposal(plan.id, (proposal) => reviseProposal(proposal, action));
  }

  async function handleEditTranscript() {
    if (!isEdited || (await confirmDiscard())) onEditTranscript();
  }

  async function handleConfirm() {
    if (await applyProposals()) onApplied(plans.find((plan) => plan.report)?.report);
  }

  const footer = (
    <>
      {isBlocked && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {t('voice.blocked')}
        </Typography>
      )}
      <Button
        label={t('voice.confirm', { count: plans.length })}
        isDisabled={isBlocked}
        onPress={handleConfirm}
      />
    </>
  );

  return (
    <Sheet title={t('voice.title')} onClose={onClose} footer={footer}>
      <Touchable
        aria-label={t('voice.editTranscript', { transcript })}
        onPress={handleEditTranscript}
        style={styles.bubble}
      >
        <Typography color="onPrimary" numberOfLines={6} style={styles.transcript}>
          {transcript}
        </Typography>
        <Icon name="pencil" size={16} color="onPrimary" />
      </Touchable>
      {parsed.discardReasons.length > 0 && (
        <Notice tone="warning" message={formatDiscardReasons(parsed.discardReasons)} />
      )}
      {plans.map((plan) => (
        <ProposalCard
          key={plan.id}
          plan={plan}
          onAnswer={(subject, optionId) =>
            updateProposal(plan.id, (proposal) => ({
              ...proposal,
              answers: { ...proposal.answers, [subject]: optionId },
            }))
          }
          onEdit={() => handleEdit(plan)}
          onRemove={() => (plans.length > 1 ? removeProposal(plan.id) : onEditTranscript())}
        />
      ))}
    </Sheet>
  );
}

const useStyles = defineStyles((palette) => ({
  bubble: {
    maxWidth: '90%',
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.xl,
    borderBottomRightRadius: SPACING.xs,
    backgroundColor: palette.primary,
  },
  transcript: { flexShrink: 1 },
}));
