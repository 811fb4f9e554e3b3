import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PLANS, type Plan } from '../../domain/plans/entitlements';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface TierTabsProps {
  selectedTier: Plan;
  onSelect: (tier: Plan) => void;
}

export function TierTabs({ selectedTier, onSelect }: TierTabsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.list}>
      {PLANS.map((tier) => (
        <Touchable
          key={tier}
          role="tab"
          aria-label={t(`plans.names.${tier}`)}
          aria-selected={tier === selectedTier}
          onPress={() => onSelect(tier)}
          style={[styles.tab, tier === selectedTier && styles.selectedTab]}
        >
          <Typography
            weight="medium"
            color={tier === selectedTier ? 'onPrimary' : 'textSecondary'}
            maxFontSizeMultiplier={1.4}
          >
            {t(`plans.shortNames.${tier}`)}
          </Typography>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  list: { flexDirection: 'row', borderRadius: RADII.pill, backgroundColor: palette.surfaceMuted },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  selectedTab: { backgroundColor: palette.primary },
}));
