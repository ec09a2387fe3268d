import { nearestFirst } from '@features/units/distance';

import { isAvailable } from '../availability';

const NO_RECORD = { level: 'unknown', updatedAt: null };

/**
 * Returns `{ home, available, unavailable }`, of `{ unit, stock, metres }` and nearest first. Without the
 * member's position, nearness is measured from the home unit and `metres` is null.
 */
export function arrangeStock({ stock, units, homeUnit, position }) {
  const byUnit = new Map(stock.map((record) => [record.unitId, record]));
  const others = units.filter(({ id }) => id !== homeUnit.id);
  const places = nearestFirst([homeUnit, ...others], position ?? homeUnit).map(
    ({ unit, metres }) => ({
      unit,
      stock: byUnit.get(unit.id) ?? NO_RECORD,
      metres: position ? metres : null,
    }),
  );
  const elsewhere = places.filter(({ unit }) => unit !== homeUnit);
  return {
    home: places.find(({ unit }) => unit === homeUnit),
    available: elsewhere.filter((place) => isAvailable(place.stock)),
    unavailable: elsewhere.filter((place) => !isAvailable(place.stock)),
  };
}
