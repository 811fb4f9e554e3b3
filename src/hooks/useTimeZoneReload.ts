import { reloadAppAsync } from 'expo';
import { useState } from 'react';

import { getRegionalDefaults } from '../services/deviceLocale';
import { useAppStore } from './useAppStore';
import { useOnForeground } from './useOnForeground';

/** Restarts the app after the device changes time zone, because Hermes caches the zone. */
export function useTimeZoneReload(): void {
  const flushStorage = useAppStore((state) => state.flushStorage);
  const [launchTimeZone] = useState(() => getRegionalDefaults().time_zone);

  useOnForeground(async () => {
    if (getRegionalDefaults().time_zone === launchTimeZone) return;
    if (await flushStorage()) await reloadAppAsync('Time zone changed');
  });
}
