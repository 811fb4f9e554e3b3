import { View } from 'react-native';

import { RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Typography } from '../UI/Typography';
import { RowSpinner } from './RowSpinner';

const MONOGRAM_SIZE = 40;

interface MonogramProps {
  name: string;
  variant: 'member' | 'invitee' | 'workspace';
  isLoading?: boolean;
}

/** The first character of `name`, in place of a picture. */
export function Monogram({ name, variant, isLoading }: MonogramProps) {
  const styles = useStyles();
  const [initial] = name.toUpperCase();
  return (
    <View aria-hidden style={[styles.frame, styles[variant]]}>
      {isLoading ? (
        <RowSpinner />
      ) : (
        <Typography
          weight="semibold"
          color={variant === 'invitee' ? 'textSecondary' : 'text'}
          allowFontScaling={false}
        >
          {initial}
        </Typography>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  frame: {
    width: MONOGRAM_SIZE,
    height: MONOGRAM_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: palette.border,
  },
  member: { borderRadius: RADII.pill, backgroundColor: palette.surfaceMuted },
  invitee: { borderRadius: RADII.pill, borderStyle: 'dashed', borderColor: palette.textTertiary },
  workspace: { borderRadius: RADII.md, backgroundColor: palette.surfaceMuted },
}));
