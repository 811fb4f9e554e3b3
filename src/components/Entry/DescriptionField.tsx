import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { descriptionSchema } from '../../domain/documents/fields';
import {
  listDescriptionSuggestions,
  searchDescriptionSuggestions,
  type DescriptionSuggestion,
} from '../../domain/entries/descriptionSuggestions';
import { getProjectAssignmentFields } from '../../domain/entries/entryFields';
import type { TimerFields } from '../../domain/timer/timerChanges';
import { useAppStoreApi } from '../../hooks/useAppStore';
import { getValidationMessage } from '../../locales/validationMessages';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { RewriteButton } from '../Rewrite/RewriteButton';
import { ColorDot } from '../UI/ColorDot';
import { TextField } from '../UI/TextField';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface DescriptionFieldProps {
  fields: TimerFields;
  onChange: (fields: Partial<TimerFields>) => void;
}

/** The description, with suggestions from earlier entries and the Rewrite button. */
export function DescriptionField({ fields, onChange }: DescriptionFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const store = useAppStoreApi();
  const [isSuggesting, setIsSuggesting] = useState(false);
  const candidates = useMemo(
    () => (isSuggesting ? listDescriptionSuggestions(store.getState()) : []),
    [isSuggesting, store],
  );

  // Not on blur, which in a browser precedes the click on a suggestion.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => setIsSuggesting(false));
    return () => subscription.remove();
  }, []);

  const hasOtherProject = ({ project }: DescriptionSuggestion) =>
    project !== undefined && project.id !== fields.project_id;
  const suggestions = searchDescriptionSuggestions(candidates, fields.description).filter(
    (suggestion) => suggestion.description !== fields.description || hasOtherProject(suggestion),
  );
  const issue = descriptionSchema.safeParse(fields.description).error?.issues[0];

  function handleChangeText(description: string) {
    setIsSuggesting(true);
    onChange({ description });
  }

  function handleSuggestion(suggestion: DescriptionSuggestion) {
    const { description, project = null } = suggestion;
    setIsSuggesting(false);
    Keyboard.dismiss();
    onChange({
      description,
      ...(hasOtherProject(suggestion) && getProjectAssignmentFields(project)),
    });
  }

  return (
    <View style={styles.container}>
      <TextField
        label={t('entry.description')}
        placeholder={t('entry.descriptionPlaceholder')}
        multiline
        value={fields.description}
        error={issue && getValidationMessage(issue.message)}
        onChangeText={handleChangeText}
        onFocus={() => setIsSuggesting(fields.description === '')}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Touchable
              key={suggestion.key}
              aria-label={t('entry.useSuggestion', {
                text: [suggestion.description, suggestion.project?.name].filter(Boolean).join(', '),
              })}
              onPress={() => handleSuggestion(suggestion)}
              style={styles.suggestion}
            >
              <ColorDot color={suggestion.project?.color} />
              <View style={styles.suggestionTexts}>
                <Typography variant="caption" weight="medium" numberOfLines={1}>
                  {suggestion.description}
                </Typography>
                {suggestion.project && (
                  <Typography variant="caption" color="textSecondary" numberOfLines={1}>
                    {suggestion.project.name}
                  </Typography>
                )}
              </View>
            </Touchable>
          ))}
        </View>
      )}
      <RewriteButton
        text={fields.description}
        projectId={fields.project_id}
        taskId={fields.task_id}
        onChangeText={(description) => onChange({ description })}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  container: { gap: SPACING.sm },
  suggestions: {
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: palette.surfaceMuted,
  },
  suggestion: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  suggestionTexts: { flex: 1 },
}));
