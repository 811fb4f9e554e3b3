import type { MainTabRoutes } from '../../types/mainTabRoutes';
import { Icon } from '../UI/Icon';

const TAB_ICONS = {
  Timeline: 'time',
  Agenda: 'list',
  Projects: 'folder',
  Reports: 'stats-chart',
  Settings: 'settings',
} as const;

interface TabIconProps {
  tabName: keyof MainTabRoutes;
  isSelected: boolean;
}

export function TabIcon({ tabName, isSelected }: TabIconProps) {
  return isSelected ? (
    <Icon name={TAB_ICONS[tabName]} />
  ) : (
    <Icon name={`${TAB_ICONS[tabName]}-outline`} color="textTertiary" />
  );
}
