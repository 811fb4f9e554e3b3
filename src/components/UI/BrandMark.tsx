import { Image, View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { defineStyles, useTheme } from '../../theme/useTheme';

/** The mark contrasts with the tile, which has the scheme's primary colour. */
const MARK_IMAGES = {
  light: require('../../../assets/mark-white.png'),
  dark: require('../../../assets/mark-black.png'),
};

/** The app's icon. It is decorative, so the screen must name the app in text. */
export function BrandMark() {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <Image source={MARK_IMAGES[scheme]} style={styles.mark} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.lg,
    backgroundColor: palette.primary,
  },
  mark: { width: 44, height: 44 },
}));
