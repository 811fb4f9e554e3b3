import { Switch } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const { palette } = useTheme();
  const thumbColor = value ? palette.switchThumbOn : palette.switchThumbOff;
  // react-native-web reads the colour of a checked thumb from `activeThumbColor`.
  const thumbProps = { thumbColor, activeThumbColor: thumbColor };
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessible
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={rowProps.isDisabled}
          trackColor={{ true: palette.switchTrackOn, false: palette.border }}
          ios_backgroundColor={palette.border}
          {...thumbProps}
        />
      }
    />
  );
}
