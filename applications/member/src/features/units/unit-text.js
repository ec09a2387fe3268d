import { getLocales } from 'expo-localization';
import { formatDecimal } from '@shared/utils/format';

const METRES_PER_MILE = 1609.344;
const MILE_REGIONS = ['US', 'GB', 'LR', 'MM'];

function usesMiles() {
  const { measurementSystem, regionCode } = getLocales()[0];
  return measurementSystem ? measurementSystem !== 'metric' : MILE_REGIONS.includes(regionCode);
}

const milesByDefault = usesMiles();

/** In the locale's miles or kilometres, no finer than the position is known. Null if unknown. */
export function formatDistance(metres, options) {
  if (metres === null) return null;
  const { approximate = false, miles = milesByDefault } = options ?? {};
  const [amount, symbol] = miles ? [metres / METRES_PER_MILE, 'mi'] : [metres / 1000, 'km'];
  const written = (number) => `${formatDecimal(number)}\u00a0${symbol}`;
  if (approximate) return `About ${written(Math.max(1, Math.round(amount)))}`;
  if (!miles && metres < 950) return `${Math.max(50, Math.round(metres / 50) * 50)}\u00a0m`;
  return written(amount < 10 ? Math.max(1, Math.round(amount * 10)) / 10 : Math.round(amount));
}

/** Many chains' addresses already hold the city, as a part of their own. */
export function fullAddress({ address, city }) {
  const parts = address
    .toLowerCase()
    .split(',')
    .map((part) => part.trim());
  return parts.includes(city.toLowerCase()) ? address : `${address}, ${city}`;
}
