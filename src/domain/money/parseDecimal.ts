/** A number such as 1,000 or 1.250, whose one separator can mark thousands or decimals. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Plain digits, or groups with one kind of separator. Indian numbers have groups of two. */
const INTEGER = /^(?:\d*|[1-9]\d{0,2}([.,'’ ])(?:\d{2,3}\1)*\d{3})$/;

/** Returns the index of the decimal separator in `text`, or -1. */
function findDecimalIndex(text: string, localeSeparator: string): number {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  if (separator === undefined || text.indexOf(separator) !== index) return -1;
  return AMBIGUOUS_NUMBER.test(text) && separator !== localeSeparator ? -1 : index;
}

/**
 * Parses a non-negative number in any common notation (85.5, 85,50, 1,000, 1.000,50), or returns
 * null. `localeSeparator` is the device's decimal separator, and decides only ambiguous forms.
 */
export function parseDecimal(text: string, localeSeparator: string): number | null {
  // NFKC turns no-break spaces and full-width digits into their ASCII forms.
  const numberText = text.normalize('NFKC').trim();
  const decimalIndex = findDecimalIndex(numberText, localeSeparator);
  const integerText = decimalIndex < 0 ? numberText : numberText.slice(0, decimalIndex);
  const fractionText = decimalIndex < 0 ? '' : numberText.slice(decimalIndex + 1);
  const isValid = /\d/.test(numberText) && INTEGER.test(integerText) && /^\d*$/.test(fractionText);
  return isValid ? Number(`${integerText.replace(/\D/g, '')}.${fractionText}`) : null;
}
