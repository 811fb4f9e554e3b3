import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_PROJECT_FIELDS, type Project } from '../../domain/documents/project';
import { findProjectByName } from '../../domain/projects/findByName';
import {
  buildProjectFormChanges,
  createProjectFormSchema,
  getProjectFormValues,
  type ParsedProjectForm,
  type ProjectFormValues,
} from '../../domain/projects/projectForm';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { useServices } from '../../hooks/useServices';
import { useSheetForm } from '../../hooks/useSheetForm';
import { pickProjectColor } from '../../theme/projectColors';
import { useAmountFormat } from '../Rate/useAmountFormat';

const REVENUE_FIELDS = ['client_id', 'billing', 'rate', 'price'];

/** The state of the form that edits `project`, or without one creates a project of `clientId`. */
export function useProjectForm(
  project: Project | undefined,
  clientId: string | null,
  onSaved: () => void,
) {
  const { t } = useTranslation();
  const { createId } = useServices();
  const context = useChangeContext();
  const applyChanges = useApplyChanges();
  const format = useAmountFormat();
  const [id] = useState(() => project?.id ?? createId());
  const otherProjects = context.tables.projects.list().filter((other) => other.id !== id);

  function getInitialValues(): ProjectFormValues {
    const color = pickProjectColor(otherProjects.map((other) => other.color));
    const blankFields = { ...DEFAULT_PROJECT_FIELDS, name: '', color, client_id: clientId };
    return getProjectFormValues(id, project ?? blankFields, context, format);
  }

  function findDuplicate({ name, client_id }: Pick<Project, 'name' | 'client_id'>) {
    // Two devices can create the same name offline, which must not block later edits of either.
    const isUnchanged = name === project?.name && client_id === project.client_id;
    return isUnchanged ? undefined : findProjectByName(otherProjects, name, client_id);
  }

  async function handleSave(parsed: ParsedProjectForm): Promise<boolean> {
    if (findDuplicate(parsed.fields)) return false;
    return applyChanges(buildProjectFormChanges(id, parsed, context), {
      undoMessage: t(project ? 'project.saved' : 'project.created'),
    });
  }

  const schema = useMemo(() => createProjectFormSchema(format), [format]);
  const form = useSheetForm({ schema, getInitialValues, onSave: handleSave, onSaved });
  const { parsed } = form;
  const revenueChanges =
    project && parsed && REVENUE_FIELDS.some((name) => name in parsed.editedFields)
      ? buildProjectFormChanges(id, parsed, context)
      : null;
  return { id, form, duplicate: findDuplicate(form.values), revenueChanges };
}
