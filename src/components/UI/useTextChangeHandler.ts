import { createContext, useContext } from 'react';

/** Called on each edit of a text field, because the keyboard's touches never reach the app's views. */
export const TypingListenerContext = createContext<(() => void) | null>(null);

/** Returns `onChangeText`, preceded by a call to the typing listener. */
export function useTextChangeHandler(
  onChangeText?: (text: string) => void,
): (text: string) => void {
  const onTyping = useContext(TypingListenerContext);
  return (text) => {
    onTyping?.();
    onChangeText?.(text);
  };
}
