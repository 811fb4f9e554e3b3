import { copyText } from './copyText';

/** Copies `text`, since most desktop browsers have no share sheet. */
export async function shareText(text: string): Promise<'shareSheet' | 'clipboard'> {
  await copyText(text);
  return 'clipboard';
}
