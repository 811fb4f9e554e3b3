import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { TextField } from '../../components/UI/TextField';
import { Typography } from '../../components/UI/Typography';
import {
  breakRuleFormSchema,
  getBreakRuleValues,
  type BreakRuleValues,
} from '../../domain/breaks/breakRuleForm';
import { getChangedFields } from '../../domain/changes/editableFields';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getFieldErrors } from '../../locales/validationMessages';

const FIELDS = [
  { name: 'break_rule_after_hours', textKey: 'afterHours', inputMode: 'decimal' },
  { name: 'break_rule_min_break_min', textKey: 'minBreak', inputMode: 'numeric' },
] as const;

export function BreakRuleSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const applyChanges = useApplyChanges();
  const workspace = useAppStore((state) => state.workspace);
  const form = useFormik({
    initialValues: getBreakRuleValues(workspace),
    validate: (values) => getFieldErrors(breakRuleFormSchema, values),
    onSubmit: handleSubmit,
  });
  const allowClose = useDiscardGuard(form.dirty);

  async function handleSubmit(values: BreakRuleValues): Promise<void> {
    const fields = breakRuleFormSchema
      .partial()
      .parse(getChangedFields(form.initialValues, values));
    if (
      !(await applyChanges([
        { type: 'update', collection: 'workspaces', id: workspace.id, fields },
      ]))
    )
      return;
    allowClose();
    closeRoute();
  }

  return (
    <Sheet
      title={t('breakRule.title')}
      onClose={closeRoute}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <Typography color="textSecondary">{t('breakRule.explanation')}</Typography>
      {FIELDS.map(({ name, textKey, inputMode }) => (
        <TextField
          key={name}
          label={t(`breakRule.${textKey}`)}
          hint={t(`breakRule.${textKey}Hint`)}
          error={
            form.submitCount > 0 && form.errors[name] ? t(`breakRule.${textKey}Error`) : undefined
          }
          value={form.values[name]}
          inputMode={inputMode}
          selectTextOnFocus
          onChangeText={form.handleChange(name)}
          onSubmitEditing={form.submitForm}
        />
      ))}
    </Sheet>
  );
}
