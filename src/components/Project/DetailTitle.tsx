import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { IconButton } from '../UI/IconButton';
import { Typography } from '../UI/Typography';

const MAX_DISPLAY_NAME_LENGTH = 24;

interface DetailTitleProps {
  name: string;
  stripeColor?: string;
  editAction?: { label: string; onPress: () => void };
}

/** The full name at the top of a client's or project's screen. */
export function DetailTitle({ name, stripeColor, editAction }: DetailTitleProps) {
  return (
    <View style={styles.row}>
      {stripeColor !== undefined && (
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      )}
      <Typography
        role="heading"
        variant={name.length > MAX_DISPLAY_NAME_LENGTH ? 'title' : 'display'}
        maxFontSizeMultiplier={1.4}
        style={styles.name}
      >
        {name}
      </Typography>
      {editAction && <IconButton icon="create-outline" {...editAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  stripe: { alignSelf: 'stretch', width: 6, marginVertical: SPACING.xs, borderRadius: RADII.pill },
  name: { flex: 1, minWidth: 0, alignSelf: 'center' },
});
