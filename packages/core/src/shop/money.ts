import { parseDecimal } from '../format';

const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DECIMAL_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/**
 * The ISO 4217 exponent of a currency's minor unit. `Intl` is not consulted, because its values differ between engines
 * and versions, and the portal and the phone must read a stored amount identically.
 */
export function getCurrencyDecimals(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 0;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

const numberFormats = new Map<string, Intl.NumberFormat>();

/** "€1,249.50", "¥4,800" */
export function formatMoney(minorUnits: number, currency: string): string {
  const decimals = getCurrencyDecimals(currency);
  let numberFormat = numberFormats.get(currency);
  if (!numberFormat) {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    numberFormat = new Intl.NumberFormat('en-US', { style: 'currency', currency, ...digits });
    numberFormats.set(currency, numberFormat);
  }
  return numberFormat.format(minorUnits / 10 ** decimals);
}

/**
 * Converts a typed price such as "72,5" to minor units. Returns null for text that is not a number, or that has more
 * decimals than `currency`: in "1.250" euros the point may be a thousands separator.
 */
export function parseMoney(text: string, currency: string): number | null {
  const amount = parseDecimal(text);
  const decimals = getCurrencyDecimals(currency);
  const [, fraction = ''] = text.trim().split(/[.,]/);
  if (amount === null || Number.isNaN(amount) || fraction.length > decimals) return null;
  return Math.round(amount * 10 ** decimals);
}
