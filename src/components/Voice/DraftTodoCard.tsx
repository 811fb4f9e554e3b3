import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatEstimate, parseEstimateMinutes, todoFormSchema } from '../../domain/todos/todoForm';
import { isDraftValid, type DraftValues } from '../../domain/voice/draftTodos';
import { getFieldErrors } from '../../locales/validationMessages';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { IconButton } from '../UI/IconButton';
import { TextField } from '../UI/TextField';
import { Typography } from '../UI/Typography';

interface DraftTodoCardProps {
  values: DraftValues;
  onChange: (values: Partial<DraftValues>) => void;
  onRemove: () => void;
}

export function DraftTodoCard({ values, onChange, onRemove }: DraftTodoCardProps) {
  const { t } = useTranslation();
  const errors = getFieldErrors(todoFormSchema, values);
  const isValid = isDraftValid(values);
  const [isEditing, setIsEditing] = useState(!isValid);
  const estimateMinutes = parseEstimateMinutes(values.estimate_min);
  const estimateText =
    estimateMinutes === null
      ? undefined
      : t('todo.estimated', { estimate: formatEstimate(estimateMinutes) });

  if (isEditing) {
    return (
      <Card>
        <TextField
          label={t('todo.title')}
          value={values.title}
          error={errors.title}
          onChangeText={(title) => onChange({ title })}
          submitBehavior="blurAndSubmit"
          multiline
        />
        <TextField
          label={t('todo.estimate')}
          value={values.estimate_min}
          error={errors.estimate_min}
          hint={estimateText ?? t('todo.estimateHint')}
          onChangeText={(text) => onChange({ estimate_min: text })}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <View style={styles.actions}>
          <Button label={t('pasteTodos.remove')} variant="text" isCompact onPress={onRemove} />
          <Button
            label={t('common.done')}
            variant="secondary"
            isCompact
            isDisabled={!isValid}
            onPress={() => setIsEditing(false)}
          />
        </View>
      </Card>
    );
  }

  return (
    <Card style={styles.row}>
      <View style={styles.summary}>
        <Typography>{values.title}</Typography>
        {estimateText && (
          <Typography variant="caption" color="textSecondary" isTabular>
            {estimateText}
          </Typography>
        )}
      </View>
      <IconButton
        icon="create-outline"
        color="textSecondary"
        label={t('voice.edit', { title: values.title })}
        onPress={() => setIsEditing(true)}
      />
      <IconButton
        icon="close-outline"
        color="textSecondary"
        label={t('voice.remove', { title: values.title })}
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  summary: { flex: 1, gap: SPACING.xxs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
});
