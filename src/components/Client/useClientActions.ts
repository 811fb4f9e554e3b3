import { useTranslation } from 'react-i18next';

import { buildClientDeletion, buildClientUpdate } from '../../domain/clients/clientChanges';
import { listClientEntries, listClientProjects } from '../../domain/clients/clientEntries';
import { getUnbilledTime } from '../../domain/clients/unbilledTime';
import type { Client } from '../../domain/documents/client';
import { buildProjectUpdate } from '../../domain/projects/projectChanges';
import { selectPricing } from '../../domain/revenue/selectPricing';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChangeContext } from '../../hooks/useChangeContext';
import { useChoice } from '../../hooks/useChoice';
import { formatMoney } from '../../locales/moneyFormats';
import { useConfirmChanges } from '../Project/useConfirmChanges';
import { useDeletionPrompts } from '../Project/useDeletionPrompts';
import { usePickTargetClient } from './usePickTargetClient';

/** The actions of the client's screen. Each asks first and has Undo. */
export function useClientActions(client: Client) {
  const { t } = useTranslation();
  const context = useChangeContext();
  const applyChanges = useApplyChanges();
  const askChoice = useChoice();
  const { askAlternative, confirmDeletion } = useDeletionPrompts(client.name);
  const confirmChanges = useConfirmChanges();
  const pickTargetClient = usePickTargetClient();
  const { id, name } = client;
  const projects = listClientProjects(context.tables, id);

  /** The default client list hides an archived client, and with it what is left to bill. */
  function getArchiveMessage(): string {
    const entries = listClientEntries(context.tables, id);
    const { total } = getUnbilledTime(entries, selectPricing(context), client.billed_through);
    if (total.revenue === 0n) return t('catalog.archiveMessage');
    const amount = formatMoney(total.revenue, context.workspace.currency);
    return `${t('clientActions.stillUnbilled', { amount })} ${t('catalog.archiveMessage')}`;
  }

  /** Archives or restores the client, and offers to do the same with its projects. */
  async function toggleArchived() {
    const archived = !client.archived;
    const action = archived ? 'archive' : 'restore';
    const clientChange = buildClientUpdate(id, { archived });
    const projectChanges = projects
      .filter((project) => (project.status === 'archived') !== archived)
      .map((project) =>
        buildProjectUpdate(project.id, { status: archived ? 'archived' : 'active' }),
      );
    const title = t(`catalog.${action}Title`, { name });
    const message = archived ? getArchiveMessage() : t('catalog.restoreMessage');
    const undoMessage = t(`catalog.${action}Done`, { name });
    if (projectChanges.length === 0) {
      const confirmLabel = t(`catalog.${action}`);
      await confirmChanges([clientChange], { title, message, confirmLabel, undoMessage });
      return;
    }

    const count = projectChanges.length;
    const choice = await askChoice({
      title,
      message: `${message}\n\n${t('rate.previews.revenue.unchanged')}`,
      choices: [
        {
          value: 'all',
          label: t(`clientActions.${action}WithProjects`, { count }),
          variant: 'primary',
        },
        { value: 'client', label: t(`clientActions.${action}Only`) },
      ],
    });
    if (choice === undefined) return;
    await applyChanges([clientChange, ...(choice === 'all' ? projectChanges : [])], {
      undoMessage,
    });
  }

  async function deleteClient() {
    const deletion = buildClientDeletion(id, selectPricing(context));
    if (projects.length === 0)
      return confirmDeletion(deletion, t('clientActions.deleteEmptyMessage'));

    const alternative = await askAlternative({
      message: t('clientActions.deleteWithProjectsMessage'),
      canArchive: !client.archived,
      moveLabel: t('clientActions.moveThenDelete'),
    });
    if (alternative === 'archive') return toggleArchived();

    const move = alternative === 'move' && (await pickTargetClient(projects));
    if (!move) return;
    await confirmDeletion(
      [...move.changes, ...deletion],
      t('clientActions.moveProjectsMessage', { count: projects.length, name: move.targetName }),
    );
  }

  return { toggleArchived, deleteClient };
}
