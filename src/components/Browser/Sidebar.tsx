import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { MIN_TOUCH_SIZE, RADII, SIDEBAR_WIDTH, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import type { MainTabRoutes } from '../../types/mainTabRoutes';
import { TabIcon } from '../App/TabIcon';
import { BrandMark } from '../UI/BrandMark';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const TAB_NAMES = ['Timeline', 'Agenda', 'Projects', 'Reports', 'Settings'] as const;

interface SidebarProps {
  selectedTabName: string | undefined;
  onSelect: (tabName: keyof MainTabRoutes) => void;
}

export function Sidebar({ selectedTabName, onSelect }: SidebarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const workspaceName = useAppStore((state) => state.workspace.name);
  const email = useAppStore((state) => state.user.email);

  function renderTab(tabName: keyof MainTabRoutes) {
    const isSelected = tabName === selectedTabName;
    return (
      <Touchable
        key={tabName}
        role="tab"
        aria-label={t(`tabs.${tabName}`)}
        aria-selected={isSelected}
        onPress={() => onSelect(tabName)}
        style={[styles.tab, isSelected && styles.selectedTab]}
      >
        <TabIcon tabName={tabName} isSelected={isSelected} />
        <Typography
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'text' : 'textSecondary'}
        >
          {t(`tabs.${tabName}`)}
        </Typography>
      </Touchable>
    );
  }

  return (
    <View role="navigation" style={styles.sidebar}>
      <View style={styles.brand}>
        <BrandMark size={32} />
        <Typography variant="subtitle" weight="bold">
          {t('common.appName')}
        </Typography>
      </View>
      <View role="tablist" style={styles.tabs}>
        {TAB_NAMES.map(renderTab)}
      </View>
      <View style={styles.account}>
        <Typography variant="caption" weight="semibold" numberOfLines={2}>
          {workspaceName}
        </Typography>
        <Typography variant="caption" color="textSecondary" numberOfLines={1}>
          {email}
        </Typography>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    gap: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
    borderRightWidth: 1,
    borderRightColor: palette.border,
  },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  tabs: { flex: 1, gap: SPACING.xs },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  selectedTab: { backgroundColor: palette.borderSoft },
  account: { paddingHorizontal: SPACING.md },
}));
