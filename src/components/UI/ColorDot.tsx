import { StyleSheet, View } from 'react-native';

import { getProjectShades } from '../../theme/projectColors';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

interface ColorDotProps {
  /** A project's `color`; without one the dot is neutral. */
  color: string | null | undefined;
}

export function ColorDot({ color }: ColorDotProps) {
  const { scheme } = useTheme();
  return <View style={[styles.dot, { backgroundColor: getProjectShades(color, scheme).solid }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 10, height: 10, borderRadius: RADII.pill },
});
