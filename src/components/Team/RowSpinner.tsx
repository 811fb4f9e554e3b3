import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../theme/useTheme';

/** Marks a row whose request is under way. */
export function RowSpinner() {
  return <ActivityIndicator aria-busy color={useTheme().palette.textSecondary} />;
}
