import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarFailure } from '../../domain/calendars/calendarResult';
import { useConfirm } from '../../hooks/useChoice';
import type { CalendarConnector } from '../../services/calendars/CalendarConnector';

type ActionName = 'connect' | 'disconnect';

/** Runs what the user asks of `connector`. `actionFailure` is why the last action failed. */
export function useConnectionActions(connector: CalendarConnector) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [pendingAction, setPendingAction] = useState<ActionName | null>(null);
  const [actionFailure, setActionFailure] = useState<CalendarFailure | null>(null);

  async function runAction(name: ActionName): Promise<void> {
    setPendingAction(name);
    setActionFailure(null);
    const result = await connector[name]();
    if (result.status === 'failed' && result.reason !== 'cancelled')
      setActionFailure(result.reason);
    setPendingAction(null);
  }

  return {
    pendingAction,
    actionFailure,
    connectProvider: () => runAction('connect'),
    async disconnectProvider() {
      const provider = t(`calendarProvider.${connector.provider}`);
      const isConfirmed = await confirm({
        title: t('calendars.disconnectTitle', { provider }),
        message: t('calendars.disconnectMessage'),
        confirmLabel: t('calendars.disconnect'),
        isDestructive: true,
      });
      if (isConfirmed) await runAction('disconnect');
    },
    syncProvider() {
      setActionFailure(null);
      void connector.syncEvents();
    },
  };
}
