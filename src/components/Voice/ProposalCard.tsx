import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NameSubject, ProposalPlan } from '../../domain/voice/proposal';
import type { VoiceAction } from '../../domain/voice/voiceAction';
import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Card } from '../UI/Card';
import { Icon, type IconName } from '../UI/Icon';
import { IconButton } from '../UI/IconButton';
import { Notice } from '../UI/Notice';
import { Typography } from '../UI/Typography';
import { NameChoice } from './NameChoice';
import { formatHeadline, getPlanErrorMessage, listDetailLines } from './proposalText';

const ICONS_BY_ACTION_TYPE: Record<VoiceAction['type'], IconName> = {
  createClient: 'person-add-outline',
  createProject: 'folder-outline',
  logTime: 'time-outline',
  startTimer: 'play-outline',
  stopTimer: 'stop-outline',
  addTodo: 'add-circle-outline',
  completeTodo: 'checkmark-circle-outline',
  setProjectStatus: 'flag-outline',
  showReport: 'bar-chart-outline',
};

interface ProposalCardProps {
  plan: ProposalPlan;
  onAnswer: (subject: NameSubject, optionId: string) => void;
  onEdit: () => void;
  onRemove: () => void;
}

export function ProposalCard({ plan, onAnswer, onEdit, onRemove }: ProposalCardProps) {
  const { t } = useTranslation();
  const { palette } = useTheme();
  const { action, questions, error, note } = plan;
  const title = t(`voice.actions.${action.type}`);
  const headline = formatHeadline(plan);
  const errorMessage = error && getPlanErrorMessage(error);
  return (
    <Card stripeColor={error && palette.warning} style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.header}>
          <Icon name={ICONS_BY_ACTION_TYPE[action.type]} size={18} color="textSecondary" />
          <Typography
            role="heading"
            variant="caption"
            weight="medium"
            color="textSecondary"
            style={styles.title}
          >
            {title}
          </Typography>
          {action.type !== 'stopTimer' && (
            <IconButton
              icon="create-outline"
              color="textSecondary"
              label={t('voice.edit', { title })}
              onPress={onEdit}
            />
          )}
          <IconButton
            icon="close-outline"
            color="textSecondary"
            label={t('voice.remove', { title })}
            onPress={onRemove}
          />
        </View>
        {headline !== '' && (
          <Typography variant="subtitle" weight="semibold">
            {headline}
          </Typography>
        )}
        {listDetailLines(plan).map((line) => (
          <Typography key={line} variant="caption" color="textSecondary" isTabular>
            {line}
          </Typography>
        ))}
      </View>
      {questions.map((question) => (
        <NameChoice
          key={question.subject}
          question={question}
          onAnswer={(optionId) => onAnswer(question.subject, optionId)}
        />
      ))}
      {note && (
        <Notice
          tone={note === 'overlaps' ? 'warning' : 'neutral'}
          message={t(`voice.notes.${note}`)}
        />
      )}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs },
  summary: { gap: SPACING.xxs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: { flex: 1, marginLeft: SPACING.sm },
});
