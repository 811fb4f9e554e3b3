import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../domain/plans/entitlements';
import type { Offer } from '../../services/billing';
import { RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Typography } from '../UI/Typography';

interface PriceCardProps {
  tier: Plan;
  offer: Offer | undefined;
}

export function PriceCard({ tier, offer }: PriceCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const price = tier === 'free' ? t('paywall.noCharge') : offer?.price;
  return (
    <View style={styles.card}>
      <Typography role="heading" variant="subtitle" weight="semibold" color="onInverseSurface">
        {t(`plans.names.${tier}`)}
      </Typography>
      {price ? (
        <View style={styles.price}>
          <Typography variant="display" color="onInverseSurface">
            {price}
          </Typography>
          {offer && (
            <Typography color="onInverseSurface">{t(`paywall.periods.${offer.period}`)}</Typography>
          )}
        </View>
      ) : null}
      <Typography variant="caption" color="onInverseSurface">
        {t(`plans.summaries.${tier}`)}
      </Typography>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADII.sheet,
    backgroundColor: palette.inverseSurface,
  },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
