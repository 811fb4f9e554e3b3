import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyPlaceholderProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyPlaceholder({ icon, title, message, action }: EmptyPlaceholderProps) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={44} color="textTertiary" />
      <Typography variant="subtitle" isCentered>
        {title}
      </Typography>
      {message ? (
        <Typography color="textSecondary" isCentered>
          {message}
        </Typography>
      ) : null}
      {action && <Button {...action} isCompact style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxxl,
  },
  action: { marginTop: SPACING.md },
});
