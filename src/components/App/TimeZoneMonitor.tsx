import { useIsFocused } from '@react-navigation/native';
import { reloadAppAsync } from 'expo';
import { useEffect, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useOnForeground } from '../../hooks/useOnForeground';
import { getRegionalDefaults } from '../../services/deviceLocale';

/**
 * Restarts the app after the device changes time zone, because Hermes caches the zone. It waits
 * until no screen covers the tabs and every edit is saved, so that the restart loses nothing.
 */
export function TimeZoneMonitor() {
  const flushStorage = useAppStore((state) => state.flushStorage);
  const hasSaveFailure = useAppStore((state) => state.hasSaveFailure);
  const areTabsFocused = useIsFocused();
  const [launchTimeZone] = useState(() => getRegionalDefaults().time_zone);
  const [timeZone, setTimeZone] = useState(launchTimeZone);
  const shouldReload = timeZone !== launchTimeZone && areTabsFocused && !hasSaveFailure;

  useOnForeground(() => setTimeZone(getRegionalDefaults().time_zone));

  useEffect(() => {
    async function reloadApp() {
      if (await flushStorage()) await reloadAppAsync('Time zone changed');
    }

    if (shouldReload) void reloadApp();
  }, [shouldReload, flushStorage]);

  return null;
}
