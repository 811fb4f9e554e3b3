import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/documents/project';
import {
  buildEntriesMove,
  buildProjectDeletion,
  buildProjectUpdate,
} from '../../domain/projects/projectChanges';
import { partitionProjectEntries } from '../../domain/projects/projectEntries';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { usePrompt } from '../../hooks/usePrompt';
import { useToast } from '../../hooks/useToast';
import { usePickTargetClient } from '../Client/usePickTargetClient';
import { useConfirmChanges } from './useConfirmChanges';
import { useDeletionPrompts } from './useDeletionPrompts';

/** The actions of the project's screen. Each has Undo. History must be loaded. */
export function useProjectActions(project: Project) {
  const { t } = useTranslation();
  const { id, name } = project;
  const context = useChangeContext();
  const applyChanges = useApplyChanges();
  const confirmChanges = useConfirmChanges();
  const { askAlternative, confirmDeletion } = useDeletionPrompts(name);
  const pickTargetClient = usePickTargetClient();
  const openPrompt = usePrompt();
  const showToast = useToast();
  const partitionEntries = () =>
    partitionProjectEntries(context.tables, id, context.member.user_id);

  async function toggleDone() {
    const isDone = project.status === 'done';
    await applyChanges([buildProjectUpdate(id, { status: isDone ? 'active' : 'done' })], {
      undoMessage: t(isDone ? 'projectActions.reopened' : 'projectActions.markedDone', { name }),
    });
  }

  async function toggleArchived() {
    const isArchived = project.status === 'archived';
    const action = isArchived ? 'restore' : 'archive';
    await confirmChanges([buildProjectUpdate(id, { status: isArchived ? 'active' : 'archived' })], {
      title: t(`catalog.${action}Title`, { name }),
      message: t(`catalog.${action}Message`),
      confirmLabel: t(`catalog.${action}`),
      undoMessage: t(`catalog.${action}Done`, { name }),
    });
  }

  async function moveToClient() {
    const move = await pickTargetClient([project]);
    if (!move) return;
    await confirmChanges(move.changes, {
      title: t('projectActions.moveToClientTitle', { name: move.targetName }),
      message: t('projectActions.moveToClientMessage'),
      confirmLabel: t('projectActions.moveToClientConfirm'),
      undoMessage: t('projectActions.movedToClient', { name: move.targetName }),
    });
  }

  /** Asks where to move the user's own entries, and resolves to that move. */
  async function pickTargetProject() {
    const reply = await openPrompt('ProjectPicker', {
      title: t('projectActions.moveEntriesPicker'),
    });
    if (!reply) return undefined;
    if (reply.projectId === id) {
      showToast({ message: t('projectActions.sameProject'), isWarning: true });
      return undefined;
    }
    const target = context.tables.projects.get(reply.projectId) ?? null;
    const changes = buildEntriesMove(partitionEntries().ownEntries, target);
    const options = { count: changes.length, name: target?.name ?? t('common.noProject') };
    return { changes, message: t('projectActions.moveEntriesMessage', options) };
  }

  async function moveEntries() {
    const { ownEntries, otherEntryCount } = partitionEntries();
    if (ownEntries.length === 0)
      return showToast({ message: t('projectActions.noOwnEntries'), isWarning: true });

    const move = await pickTargetProject();
    if (!move) return;
    const othersNote = otherEntryCount > 0 ? t('projectActions.othersEntriesStay') : '';
    await confirmChanges(move.changes, {
      title: t('projectActions.moveEntriesTitle'),
      message: `${move.message} ${othersNote}`.trim(),
      confirmLabel: t('projectActions.moveEntriesConfirm'),
      undoMessage: t('projectActions.movedEntries', { count: move.changes.length }),
    });
  }

  async function deleteProject() {
    const { ownEntries, otherEntryCount } = partitionEntries();
    const deletion = buildProjectDeletion(id, context);
    if (ownEntries.length + otherEntryCount === 0)
      return confirmDeletion(deletion, t('projectActions.deleteEmptyMessage'));

    const isShared = otherEntryCount > 0;
    const alternative = await askAlternative({
      message: t(
        isShared ? 'projectActions.deleteSharedMessage' : 'projectActions.deleteWithEntriesMessage',
      ),
      canArchive: project.status !== 'archived',
      moveLabel: isShared ? undefined : t('projectActions.moveThenDelete'),
    });
    if (alternative === 'archive') return toggleArchived();

    const move = alternative === 'move' && (await pickTargetProject());
    if (move) await confirmDeletion([...move.changes, ...deletion], move.message);
  }

  return { toggleDone, toggleArchived, moveToClient, moveEntries, deleteProject };
}
