import { View } from 'react-native';

import { OptionRow } from '../../components/UI/OptionRow';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { usePromptReply } from '../../hooks/usePrompt';
import type { RootScreenProps } from '../../types/routes';

export function OptionPickerSheet({ route }: RootScreenProps<'OptionPicker'>) {
  const { title, message, options, selectedValue } = route.params;
  const sendReply = usePromptReply(route);
  return (
    <Sheet title={title} onClose={() => sendReply()}>
      {message ? <Typography color="textSecondary">{message}</Typography> : null}
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, description }) => (
          <OptionRow
            key={String(value)}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => sendReply(value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
