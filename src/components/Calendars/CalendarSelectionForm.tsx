import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { calendarSelectionSchema, selectCalendarIds } from '../../domain/calendars/connections';
import type { ProviderCalendar } from '../../domain/callables/calendars';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSheetForm } from '../../hooks/useSheetForm';
import { useToast } from '../../hooks/useToast';
import type { CalendarConnector } from '../../services/calendars/CalendarConnector';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { OptionRow } from '../UI/OptionRow';
import { Sheet } from '../UI/Sheet';

interface CalendarSelectionFormProps {
  connector: CalendarConnector;
  calendars: readonly ProviderCalendar[];
  savedIds: readonly string[];
}

export function CalendarSelectionForm({
  connector,
  calendars,
  savedIds,
}: CalendarSelectionFormProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const showToast = useToast();
  const form = useSheetForm({
    schema: calendarSelectionSchema,
    getInitialValues: () => ({ calendarIds: selectCalendarIds(calendars, savedIds) }),
    onSave: ({ fields }) => saveSelection(fields.calendarIds),
    onSaved: closeRoute,
  });
  const { calendarIds } = form.values;

  async function saveSelection(selectedIds: string[]): Promise<boolean> {
    const result = await connector.selectCalendars(selectedIds);
    if (result.status === 'failed')
      showToast({ message: t(`calendarFailure.${result.reason}`), isWarning: true });
    return result.status === 'ok';
  }

  function toggleCalendar(calendarId: string) {
    const otherIds = calendarIds.filter((id) => id !== calendarId);
    const wasSelected = calendarIds.includes(calendarId);
    form.changeValues({ calendarIds: wasSelected ? otherIds : [...otherIds, calendarId] });
  }

  return (
    <Sheet
      title={t('calendars.choose')}
      onClose={closeRoute}
      footer={
        <>
          {!form.parsed && <Notice tone="danger" message={t('calendarSelection.invalidCount')} />}
          <Button label={t('common.save')} isDisabled={!form.parsed} onPress={form.submitForm} />
        </>
      }
    >
      <View>
        {calendars.map(({ id, name }) => (
          <OptionRow
            key={id}
            role="checkbox"
            label={name}
            isSelected={calendarIds.includes(id)}
            onPress={() => toggleCalendar(id)}
          />
        ))}
      </View>
    </Sheet>
  );
}
