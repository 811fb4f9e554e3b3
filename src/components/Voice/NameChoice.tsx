import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { NameOption, NameQuestion } from '../../domain/voice/proposal';
import { joinDetails } from '../../locales/joinDetails';
import { SPACING } from '../../theme/tokens';
import { ChoiceChips } from '../UI/ChoiceChips';
import { Typography } from '../UI/Typography';

interface NameChoiceProps {
  question: NameQuestion;
  onAnswer: (optionId: string) => void;
}

export function NameChoice({ question, onAnswer }: NameChoiceProps) {
  const { t } = useTranslation();
  const { subject, unknownName, options, selectedId } = question;
  const request = t(options.length > 0 ? `voice.questions.${subject}` : 'voice.noOptions');

  function getLabel({ kind, name, parentName, isArchived }: NameOption): string {
    if (kind === 'none') return t('common.noProject');
    if (kind === 'new')
      return t(subject === 'client' ? 'voice.newClient' : 'voice.newProject', { name });
    return joinDetails([name, parentName, isArchived && t('catalog.statuses.archived')]);
  }

  return (
    <View style={styles.container}>
      <Typography
        variant="caption"
        weight="medium"
        color={selectedId === null ? 'warningText' : 'textSecondary'}
      >
        {unknownName !== null && `${t(`voice.unknownName.${subject}`, { name: unknownName })} `}
        {request}
      </Typography>
      {options.length > 0 && (
        <ChoiceChips
          label={request}
          options={options.map((option) => ({ value: option.id, label: getLabel(option) }))}
          value={selectedId}
          onChange={onAnswer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, marginTop: SPACING.xs },
});
