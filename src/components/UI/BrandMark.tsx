import { Image, View } from 'react-native';

import { defineStyles, useTheme } from '../../theme/useTheme';

/** The mark contrasts with the tile, which has the scheme's primary colour. */
const MARK_IMAGES = {
  light: require('../../../assets/mark-white.png'),
  dark: require('../../../assets/mark-black.png'),
};

interface BrandMarkProps {
  size?: number;
}

/** The app's icon. It is decorative, so the screen must name the app in text. */
export function BrandMark({ size = 64 }: BrandMarkProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: size / 4 }]}>
      <Image source={MARK_IMAGES[scheme]} style={styles.mark} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primary,
  },
  mark: { width: '69%', height: '69%' },
}));
