import { translator } from '../locales/translator';
import type { RegionalDefaults } from './deviceLocale';

const EURO_REGIONS = new Set(
  'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK'.split(' '),
);

/** Not every browser has `getWeekInfo`. `firstDay` is 1 for Monday and 7 for Sunday. */
type BrowserLocale = Intl.Locale & { getWeekInfo?(): { firstDay: number } };

/** An ISO 4217 code starts with its country's code, except for a shared currency. */
function getRegionCurrency(region = 'US'): string {
  if (EURO_REGIONS.has(region)) return 'EUR';
  const currencies = Object.keys(translator.t('currencyNames', { returnObjects: true }));
  return currencies.find((currency) => currency.startsWith(region)) ?? 'USD';
}

/** Derived from the browser's language, because expo-localization has no currency or weekday here. */
export function getRegionalDefaults(): RegionalDefaults {
  const locale: BrowserLocale = new Intl.Locale(navigator.language).maximize();
  return {
    currency: getRegionCurrency(locale.region),
    time_zone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    week_start: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
}
