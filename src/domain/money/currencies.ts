// The circulating ISO 4217 currencies, by the number of digits in their minor unit.

const ZERO_DIGIT_CURRENCIES = splitCodes(`
  BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF`);

const THREE_DIGIT_CURRENCIES = splitCodes('BHD IQD JOD KWD LYD OMR TND');

const TWO_DIGIT_CURRENCIES = splitCodes(`
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF
  CHF CNY COP CRC CUP CVE CZK DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD GTQ GYD
  HKD HNL HTG HUF IDR ILS INR IRR JMD KES KGS KHR KPW KYD KZT LAK LBP LKR LRD LSL MAD MDL MGA
  MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO NOK NPR NZD PAB PEN PGK PHP PKR PLN
  QAR RON RSD RUB SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL THB TJS TMT TOP TRY
  TTD TWD TZS UAH USD UYU UZS VES WST XCD XCG YER ZAR ZMW ZWG`);

function splitCodes(text: string): string[] {
  return text.trim().split(/\s+/);
}

export const CURRENCIES = [
  ...ZERO_DIGIT_CURRENCIES,
  ...TWO_DIGIT_CURRENCIES,
  ...THREE_DIGIT_CURRENCIES,
].sort();

/** Returns the number of decimal digits of `currency`: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}
