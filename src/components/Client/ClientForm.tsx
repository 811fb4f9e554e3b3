import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildClientFormChanges,
  createClientFormSchema,
  getClientFormValues,
  type ParsedClientForm,
} from '../../domain/clients/clientForm';
import { REWRITE_STYLES } from '../../domain/documents/client';
import { findClientByName } from '../../domain/projects/findByName';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { useHasFeature } from '../../hooks/useFeature';
import { useServices } from '../../hooks/useServices';
import { useSheetForm } from '../../hooks/useSheetForm';
import { UniqueNameField } from '../Project/UniqueNameField';
import { ImpactNotice } from '../Rate/ImpactNotice';
import { NewRateFields } from '../Rate/NewRateFields';
import { useAmountFormat } from '../Rate/useAmountFormat';
import { Button } from '../UI/Button';
import { ChoiceChips } from '../UI/ChoiceChips';
import { FieldFrame } from '../UI/FieldFrame';
import { Sheet } from '../UI/Sheet';

interface ClientFormProps {
  /** Undefined for a new client. */
  clientId: string | undefined;
  /** Receives the saved client, or the existing one that the user chose instead. */
  onDone: (clientId: string) => void;
  onCancel: () => void;
}

export function ClientForm({ clientId, onDone, onCancel }: ClientFormProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const context = useChangeContext();
  const applyChanges = useApplyChanges();
  const hasRewrite = useHasFeature('ai');
  const format = useAmountFormat();
  const [id] = useState(() => clientId ?? createId());

  function findDuplicate(name: string) {
    const { clients } = context.tables;
    const otherClients = clients.list().filter((other) => other.id !== id);
    return name === clients.get(id)?.name ? undefined : findClientByName(otherClients, name);
  }

  async function handleSave(parsed: ParsedClientForm): Promise<boolean> {
    if (findDuplicate(parsed.fields.name)) return false;
    return applyChanges(buildClientFormChanges(id, parsed, context), {
      undoMessage: t(clientId ? 'client.saved' : 'client.created'),
    });
  }

  const form = useSheetForm({
    schema: useMemo(() => createClientFormSchema(format), [format]),
    getInitialValues: () => getClientFormValues(id, context, format),
    onSave: handleSave,
    onSaved: () => onDone(id),
  });
  const { parsed } = form;
  const duplicate = findDuplicate(form.values.name);

  return (
    <Sheet
      title={t(clientId ? 'client.edit' : 'client.new')}
      onClose={onCancel}
      footer={
        <Button label={t(clientId ? 'common.save' : 'client.create')} onPress={form.submitForm} />
      }
    >
      <UniqueNameField
        form={form}
        duplicate={
          duplicate && {
            message: t('client.duplicateName', { name: duplicate.name }),
            actionLabel: t('client.useExisting'),
            onPress() {
              form.allowClose();
              onDone(duplicate.id);
            },
          }
        }
      />
      <NewRateFields form={form} subjectType="client" />
      {clientId !== undefined && parsed && 'rate' in parsed.editedFields && (
        <ImpactNotice
          subject={{ type: 'client', id }}
          changes={buildClientFormChanges(id, parsed, context)}
        />
      )}
      {hasRewrite && (
        <FieldFrame label={t('client.rewriteStyle')} hint={t('client.rewriteStyleHint')}>
          <ChoiceChips
            label={t('client.rewriteStyle')}
            options={REWRITE_STYLES.map((value) => ({
              value,
              label: t(`rewrite.styles.${value}`),
            }))}
            value={form.values.rewrite_style}
            onChange={(style) => form.changeValues({ rewrite_style: style })}
          />
        </FieldFrame>
      )}
    </Sheet>
  );
}
