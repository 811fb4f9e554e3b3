import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/documents/project';
import { ClientField } from '../Client/ClientField';
import { ImpactNotice } from '../Rate/ImpactNotice';
import { Button } from '../UI/Button';
import { Sheet } from '../UI/Sheet';
import { SwitchRow } from '../UI/SwitchRow';
import { BillingFields } from './BillingFields';
import { BudgetFields } from './BudgetFields';
import { ColorField } from './ColorField';
import { UniqueNameField } from './UniqueNameField';
import { useProjectForm } from './useProjectForm';

interface ProjectFormProps {
  /** Undefined for a new project. */
  project: Project | undefined;
  /** The initial client of a new project. */
  clientId: string | null;
  onClose: () => void;
  onChooseExisting: (projectId: string) => void;
}

export function ProjectForm({ project, clientId, onClose, onChooseExisting }: ProjectFormProps) {
  const { t } = useTranslation();
  const { id, form, duplicate, revenueChanges } = useProjectForm(project, clientId, onClose);
  const { values, changeValues } = form;

  return (
    <Sheet
      title={t(project ? 'project.edit' : 'project.new')}
      onClose={onClose}
      footer={
        <>
          {revenueChanges && (
            <ImpactNotice subject={{ type: 'project', id }} changes={revenueChanges} />
          )}
          <Button label={t(project ? 'common.save' : 'project.create')} onPress={form.submitForm} />
        </>
      }
    >
      <UniqueNameField
        form={form}
        duplicate={
          duplicate && {
            message: t('project.duplicateName', { name: duplicate.name }),
            actionLabel: t('project.openExisting'),
            onPress() {
              form.allowClose();
              onChooseExisting(duplicate.id);
            },
          }
        }
      />
      <ClientField
        clientId={values.client_id}
        onChange={(value) => changeValues({ client_id: value })}
      />
      <BillingFields form={form} />
      <BudgetFields form={form} />
      <ColorField value={values.color} onChange={(color) => changeValues({ color })} />
      <SwitchRow
        title={t('project.billable')}
        subtitle={t('project.billableHint')}
        value={values.billable}
        onChange={(billable) => changeValues({ billable })}
      />
    </Sheet>
  );
}
