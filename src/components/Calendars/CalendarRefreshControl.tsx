import { RefreshControl, type ViewProps } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useTheme } from '../../theme/useTheme';
import { useCalendarRefresh } from './useCalendarRefresh';

/** Syncs the calendars on a pull. Except on iOS, a ScrollView passes itself in as `children`. */
export function CalendarRefreshControl(props: Pick<ViewProps, 'style' | 'children'>) {
  const { palette } = useTheme();
  const hasConnection = useAppStore((state) => state.tables.externalCalendars.list().length > 0);
  const { isRefreshing, refreshCalendars } = useCalendarRefresh();
  return (
    <RefreshControl
      {...props}
      refreshing={isRefreshing}
      onRefresh={refreshCalendars}
      enabled={hasConnection}
      // iOS ignores `enabled`.
      tintColor={hasConnection ? palette.textSecondary : 'transparent'}
      colors={[palette.text]}
      progressBackgroundColor={palette.surface}
    />
  );
}
