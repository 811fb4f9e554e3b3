import type { Project } from '../../domain/documents/project';
import { buildAssignmentToggle } from '../../domain/teams/members';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import type { ListRowProps } from '../UI/ListRow';
import { SwitchRow } from '../UI/SwitchRow';

interface AssignmentRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  project: Project;
  userId: string;
}

/** A switch for whether `userId` is assigned to `project`. */
export function AssignmentRow({ project, userId, ...rowProps }: AssignmentRowProps) {
  const applyChanges = useApplyChanges();
  return (
    <SwitchRow
      {...rowProps}
      value={project.member_ids.includes(userId)}
      onChange={() => applyChanges([buildAssignmentToggle(project, userId)])}
    />
  );
}
