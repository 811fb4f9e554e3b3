import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Change } from '../../domain/changes/change';
import { projectFieldsSchema } from '../../domain/documents/project';
import { findProjectByName } from '../../domain/projects/findByName';
import { buildProjectCreation } from '../../domain/projects/projectChanges';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore } from '../../hooks/useAppStore';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useServices } from '../../hooks/useServices';
import { getFieldErrors } from '../../locales/validationMessages';
import { pickProjectColor } from '../../theme/projectColors';
import { Button } from '../UI/Button';
import { Notice } from '../UI/Notice';
import { Sheet } from '../UI/Sheet';
import { TextField } from '../UI/TextField';

const formSchema = projectFieldsSchema.pick({ name: true });

interface QuickProjectFormProps {
  initialName: string;
  onPick: (projectId: string) => void;
  onCancel: () => void;
}

/** Creates a project without a client from a name alone, or offers the one that has that name. */
export function QuickProjectForm({ initialName, onPick, onCancel }: QuickProjectFormProps) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const applyChanges = useApplyChanges();
  const confirmDiscard = useConfirmDiscard();
  const projects = useAppStore((state) => state.tables.projects.list());
  const [newProjectId] = useState(createId);
  const form = useFormik({
    initialValues: { name: initialName },
    validate: (values) => getFieldErrors(formSchema, values),
    onSubmit: handleSubmit,
  });
  const allowClose = useDiscardGuard(form.dirty);
  const { name } = form.values;
  const otherProjects = projects.filter((project) => project.id !== newProjectId);
  const duplicate = findProjectByName(otherProjects, name, null);

  function buildChange(): Change {
    if (duplicate) {
      const status = duplicate.status === 'archived' ? 'active' : duplicate.status;
      return { type: 'update', collection: 'projects', id: duplicate.id, fields: { status } };
    }
    const color = pickProjectColor(otherProjects.map((project) => project.color));
    return buildProjectCreation(newProjectId, { name, color });
  }

  async function handleSubmit(): Promise<void> {
    const change = buildChange();
    if (!(await applyChanges([change]))) return;
    allowClose();
    onPick(change.id);
  }

  async function handleCancel(): Promise<void> {
    if (!form.dirty || (await confirmDiscard())) onCancel();
  }

  const duplicateKind = duplicate?.status === 'archived' ? 'archived' : 'active';
  return (
    <Sheet
      title={t('projectPicker.newProject')}
      onClose={handleCancel}
      footer={
        <Button
          label={t(
            duplicate ? `projectPicker.duplicate.${duplicateKind}.action` : 'projectPicker.create',
          )}
          isDisabled={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <TextField
        label={t('projectPicker.name')}
        hint={t('projectPicker.nameHint')}
        value={name}
        error={form.errors.name}
        autoFocus
        returnKeyType="done"
        onChangeText={form.handleChange('name')}
        onSubmitEditing={form.submitForm}
      />
      {duplicate && (
        <Notice
          tone="info"
          message={t(`projectPicker.duplicate.${duplicateKind}.message`, { name: duplicate.name })}
        />
      )}
    </Sheet>
  );
}
