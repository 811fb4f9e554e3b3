import { useTranslation } from 'react-i18next';

import { buildEventFormChange, eventFormSchema } from '../../domain/calendars/eventForm';
import type { ExternalEvent } from '../../domain/documents/externalEvent';
import { getTimeValues } from '../../domain/entries/entryForm';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheetForm } from '../../hooks/useSheetForm';
import { EntryTimeFields } from '../Entry/EntryTimeFields';
import { Button } from '../UI/Button';
import { Sheet } from '../UI/Sheet';
import { TextField } from '../UI/TextField';

interface EventFormProps {
  event: ExternalEvent;
}

export function EventForm({ event }: EventFormProps) {
  const { t } = useTranslation();
  const applyChanges = useApplyChanges();
  const closeRoute = useCloseRoute();
  const form = useSheetForm({
    schema: eventFormSchema,
    getInitialValues: () => ({ title: event.title, ...getTimeValues(event) }),
    onSave: (parsed) =>
      applyChanges([buildEventFormChange(event.id, parsed)], {
        undoMessage: t('externalEvent.saved'),
      }),
    onSaved: closeRoute,
  });

  return (
    <Sheet
      title={t('externalEvent.edit')}
      onClose={closeRoute}
      footer={<Button label={t('common.save')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('externalEvent.title')}
        hint={t('externalEvent.editHint')}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        value={form.values.title}
        error={form.errors.title}
        onChangeText={(title) => form.changeValues({ title })}
      />
      <EntryTimeFields values={form.values} errors={form.errors} onChange={form.changeValues} />
    </Sheet>
  );
}
