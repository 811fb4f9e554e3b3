const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Removes letter case and accents from `text`, so that "cafe" finds "Café". */
export function normalizeSearchText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARKS, '');
}
