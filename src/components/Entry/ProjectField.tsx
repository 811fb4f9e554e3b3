import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/documents/project';
import { ColorDot } from '../UI/ColorDot';
import { PickerField } from '../UI/PickerField';
import { usePickProject } from './usePickProject';
import { useProjectLabel } from './useProjectLabel';

interface ProjectFieldProps {
  projectId: string | null;
  /** Called only when another project, or "No project", is picked. */
  onChange: (project: Project | null) => void;
  error?: string;
}

export function ProjectField({ projectId, onChange, error }: ProjectFieldProps) {
  const { t } = useTranslation();
  const pickProject = usePickProject();
  const { project, label } = useProjectLabel(projectId);

  async function handlePress() {
    const picked = await pickProject(projectId);
    if (picked !== undefined && (picked?.id ?? null) !== projectId) onChange(picked);
  }

  return (
    <PickerField
      label={t('entry.project')}
      valueText={label || t('common.noProject')}
      isPlaceholder={!project}
      leading={<ColorDot color={project?.color} />}
      error={error}
      onPress={handlePress}
    />
  );
}
