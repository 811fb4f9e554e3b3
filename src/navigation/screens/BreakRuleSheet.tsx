import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { Typography } from '../../components/UI/Typography';
import { breakRuleFormSchema, getBreakRuleValues } from '../../domain/breaks/breakRuleForm';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheetForm } from '../../hooks/useSheetForm';

const FIELDS = [
  // The hours can read 5:30, and a decimal keypad has no colon.
  {
    name: 'break_rule_after_hours',
    textKey: 'afterHours',
    keyboardType: 'numbers-and-punctuation',
  },
  { name: 'break_rule_min_break_min', textKey: 'minBreak', keyboardType: 'number-pad' },
] as const;

export function BreakRuleSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const applyChanges = useApplyChanges();
  const workspace = useAppStore((state) => state.workspace);
  const form = useSheetForm({
    schema: breakRuleFormSchema,
    getInitialValues: () => getBreakRuleValues(workspace),
    onSave: ({ editedFields: fields }) =>
      applyChanges([{ type: 'update', collection: 'workspaces', id: workspace.id, fields }]),
    onSaved: closeRoute,
  });

  return (
    <Sheet
      title={t('breakRule.title')}
      onClose={closeRoute}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <Typography color="textSecondary">{t('breakRule.explanation')}</Typography>
      {FIELDS.map(({ name, textKey, keyboardType }) => (
        <TextField
          key={name}
          label={t(`breakRule.${textKey}`)}
          hint={t(`breakRule.${textKey}Hint`)}
          error={form.errors[name] ? t(`breakRule.${textKey}Error`) : undefined}
          value={form.values[name]}
          keyboardType={keyboardType}
          onChangeText={(text) => form.changeValues({ [name]: text })}
          onSubmitEditing={form.submitForm}
        />
      ))}
    </Sheet>
  );
}
