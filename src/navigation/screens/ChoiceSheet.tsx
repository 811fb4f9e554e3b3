import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { usePromptReply } from '../../hooks/usePrompt';
import type { RootScreenProps } from '../../types/routes';

export function ChoiceSheet({ route }: RootScreenProps<'Choice'>) {
  const { title, message, choices } = route.params;
  const sendReply = usePromptReply(route);
  return (
    <Sheet
      title={title}
      onClose={() => sendReply()}
      footer={choices.map(({ value, label, variant = 'secondary' }) => (
        <Button
          key={String(value)}
          label={label}
          variant={variant}
          onPress={() => sendReply(value)}
        />
      ))}
    >
      {message ? <Typography color="textSecondary">{message}</Typography> : null}
    </Sheet>
  );
}
