import { setStringAsync } from 'expo-clipboard';

/** Copies `text`, since most desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<'shareSheet' | 'clipboard'> {
  if (!(await setStringAsync(text))) throw new Error('The browser refused to write the clipboard');
  return 'clipboard';
}
