import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { buildProjectAssignments } from '../../domain/agenda/bulkChanges';
import type { Change } from '../../domain/changes/change';
import type { TimeEntry } from '../../domain/documents/timeEntry';
import { buildEntryUpdates } from '../../domain/entries/entryUpdates';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useChoice } from '../../hooks/useChoice';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { useDeleteEntries } from '../Entry/useDeleteEntries';
import { usePickProject } from '../Entry/usePickProject';
import { useRewriteAll } from '../Rewrite/useRewriteAll';
import { useRewriteDisabledReason } from '../Rewrite/useRewriteDisabledReason';
import { Icon, type IconName } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface SelectionToolbarProps {
  entries: readonly TimeEntry[];
  /** Called after an action has changed the entries. */
  onDone: () => void;
}

interface SelectionAction {
  label: string;
  icon: IconName;
  disabledReason?: ReturnType<typeof useRewriteDisabledReason>;
  onPress: () => void;
}

export function SelectionToolbar({ entries, onDone }: SelectionToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const applyChanges = useApplyChanges();
  const askChoice = useChoice();
  const pickProject = usePickProject();
  const deleteEntries = useDeleteEntries();
  const rewriteAll = useRewriteAll();
  const rewriteDisabledReason = useRewriteDisabledReason(entries);
  const count = entries.length;

  async function updateEntries(changes: Change[]) {
    if (await applyChanges(changes, { undoMessage: t('agenda.updated', { count }) })) onDone();
  }

  async function handleProject() {
    const project = await pickProject();
    if (project !== undefined) await updateEntries(buildProjectAssignments(entries, project));
  }

  async function handleBillable() {
    const billable = await askChoice<boolean>({
      title: t('agenda.billableTitle', { count }),
      choices: [
        { value: true, label: t('entry.billable') },
        { value: false, label: t('entry.notBillable') },
      ],
    });
    if (billable !== undefined) await updateEntries(buildEntryUpdates(entries, { billable }));
  }

  async function handleDelete() {
    if (await deleteEntries(entries.map((entry) => entry.id))) onDone();
  }

  const actions: SelectionAction[] = [
    { label: t('agenda.actions.project'), icon: 'folder-outline', onPress: handleProject },
    { label: t('agenda.actions.billable'), icon: 'cash-outline', onPress: handleBillable },
    {
      label: t('agenda.actions.rewrite'),
      icon: 'sparkles-outline',
      disabledReason: count > 0 ? rewriteDisabledReason : null,
      onPress: () => rewriteAll(entries),
    },
    { label: t('common.delete'), icon: 'trash-outline', onPress: handleDelete },
  ];
  return (
    <View role="toolbar" style={styles.toolbar}>
      {actions.map(({ label, icon, disabledReason, onPress }) => (
        <Touchable
          key={icon}
          aria-label={disabledReason?.text ?? label}
          disabled={count === 0 || Boolean(disabledReason)}
          onPress={onPress}
          style={styles.action}
        >
          <Icon name={icon} size={18} color="onInverseSurface" />
          <Typography
            variant="label"
            color="onInverseSurface"
            maxFontSizeMultiplier={1.3}
            isCentered
          >
            {disabledReason?.shortText ?? label}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  // As high as the search field that it replaces, so that no row moves under a long press.
  toolbar: {
    flexDirection: 'row',
    padding: 1,
    borderRadius: RADII.lg,
    backgroundColor: palette.inverseSurface,
  },
  action: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
}));
