import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CalendarProvider } from '../../domain/documents/externalCalendar';
import { SPACING } from '../../theme/tokens';
import { Icon } from '../UI/Icon';
import { Typography } from '../UI/Typography';

interface ProviderHeadingProps {
  provider: CalendarProvider;
  statusText: string;
}

export function ProviderHeading({ provider, statusText }: ProviderHeadingProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon name={`logo-${provider}`} />
      <View style={styles.titles}>
        <Typography role="heading" variant="subtitle">
          {t(`calendarProvider.${provider}`)}
        </Typography>
        <Typography aria-live="polite" variant="caption" color="textSecondary">
          {statusText}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
