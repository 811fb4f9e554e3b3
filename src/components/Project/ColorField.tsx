import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PROJECT_HUES } from '../../theme/projectColors';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { FieldFrame } from '../UI/FieldFrame';
import { Touchable } from '../UI/Touchable';

const COLUMN_COUNT = 6;

interface ColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldFrame label={t('project.color')}>
      <View role="radiogroup" aria-label={t('project.color')} style={styles.grid}>
        {PROJECT_HUES.map(({ name, color }) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={t(`project.colors.${name}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.cell}
          >
            <View style={[styles.outline, color === value && styles.selected]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  cell: {
    width: `${Math.floor(100 / COLUMN_COUNT)}%`,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outline: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: RADII.pill },
  selected: { borderColor: palette.primary },
  swatch: { width: 28, height: 28, borderRadius: RADII.pill },
}));
