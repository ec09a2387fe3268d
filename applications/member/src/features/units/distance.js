const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS = Math.PI / 180;

export const hasPosition = (place) => place?.lat != null && place.lng != null;

/** The straight distance between two `{lat, lng}`, or null if either has no position. */
export function metresBetween(from, to) {
  if (!hasPosition(from) || !hasPosition(to)) return null;
  const northward = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine =
    northward ** 2 + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * eastward ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Gives `[{unit, metres}]`. Units without a position come last, and ties keep their order. */
export function nearestFirst(units, origin) {
  const rows = units.map((unit) => ({ unit, metres: metresBetween(origin, unit) }));
  return [
    ...rows.filter(({ metres }) => metres !== null).sort((a, b) => a.metres - b.metres),
    ...rows.filter(({ metres }) => metres === null),
  ];
}
