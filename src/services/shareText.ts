import { Share } from 'react-native';

/** Opens the share sheet with `text`. Resolves to how the text was handed over. */
export async function shareText(text: string): Promise<'shareSheet' | 'clipboard'> {
  await Share.share({ message: text });
  return 'shareSheet';
}
