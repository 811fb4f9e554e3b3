import { useRef, type ComponentProps } from 'react';
import type { TextInput } from 'react-native';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface CredentialFieldsProps {
  emailProps: ComponentProps<typeof EmailField>;
  passwordProps: ComponentProps<typeof PasswordField>;
  onSubmit: () => void;
}

/** An address and a password. The return key moves from the first to the second, then submits. */
export function CredentialFields({ emailProps, passwordProps, onSubmit }: CredentialFieldsProps) {
  const passwordRef = useRef<TextInput>(null);
  return (
    <>
      <EmailField
        {...emailProps}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <PasswordField {...passwordProps} ref={passwordRef} onSubmitEditing={onSubmit} />
    </>
  );
}
