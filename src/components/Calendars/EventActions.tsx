import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  buildEventUpdate,
  buildTrackChanges,
  suggestProject,
} from '../../domain/calendars/eventChanges';
import type { ExternalEvent } from '../../domain/documents/externalEvent';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { useApplyChanges } from '../../hooks/useApplyChanges';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useDerivedState } from '../../hooks/useDerivedState';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { formatDate } from '../../locales/dateFormats';
import { formatEntryTimes } from '../Entry/entryText';
import { usePickProject } from '../Entry/usePickProject';
import { useProjectLabel } from '../Entry/useProjectLabel';
import { Button } from '../UI/Button';
import { ListRow } from '../UI/ListRow';
import { Sheet } from '../UI/Sheet';
import { Typography } from '../UI/Typography';
import { getEventTitle } from './eventText';

interface EventActionsProps {
  event: ExternalEvent;
}

/** The sheet that a tap on an imported event opens: track it, assign it or edit it. */
export function EventActions({ event }: EventActionsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const store = useAppStoreApi();
  const applyChanges = useApplyChanges();
  const pickProject = usePickProject();
  const closeRoute = useCloseRoute();
  const [hasPickedProject, setHasPickedProject] = useState(false);
  const assignedProject = useAppStore((state) => state.tables.projects.get(event.project_id));
  const suggestedProject = useDerivedState(
    useCallback((state) => suggestProject(state, event.title), [event.title]),
  );
  // Picking "No project" declines the suggestion.
  const project = assignedProject ?? (hasPickedProject ? undefined : suggestedProject);
  const projectLabel = useProjectLabel(project?.id ?? null).label;

  async function handleAssign() {
    const picked = await pickProject(project?.id);
    if (picked === undefined) return;
    const change = buildEventUpdate(event.id, { project_id: picked?.id ?? null });
    if (await applyChanges([change])) setHasPickedProject(true);
  }

  async function handleTrack() {
    const changes = buildTrackChanges(store.getState().tables, event, project ?? null);
    const duration = formatHoursMinutes(event.end - event.start);
    if (await applyChanges(changes, { undoMessage: t('externalEvent.tracked', { duration }) }))
      closeRoute();
  }

  return (
    <Sheet
      title={getEventTitle(event)}
      onClose={closeRoute}
      footer={<Button label={t('externalEvent.track')} onPress={handleTrack} />}
    >
      <View>
        <ListRow
          icon={`logo-${event.provider}`}
          title={`${formatDate(event.start, 'weekdayDayMonth')} · ${formatEntryTimes(event)}`}
          subtitle={t(`calendarProvider.${event.provider}`)}
        />
        <ListRow
          icon="folder-outline"
          title={projectLabel || t('externalEvent.assign')}
          subtitle={
            project && t(assignedProject ? 'externalEvent.assigned' : 'externalEvent.suggested')
          }
          maxLineCount={2}
          onPress={handleAssign}
        />
        <ListRow
          icon="create-outline"
          title={t('externalEvent.edit')}
          onPress={() => navigation.navigate('ExternalEventEditor', { eventId: event.id })}
        />
      </View>
      {event.locked && (
        <Typography variant="caption" color="textSecondary">
          {t('externalEvent.locked')}
        </Typography>
      )}
    </Sheet>
  );
}
