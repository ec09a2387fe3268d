import { hasPosition } from '../distance';

const MIN_DEGREES = 0.01;
const MARGIN = 1.35;

/** Degrees east from one longitude to another, the short way round. */
const degreesEast = (from, to) => ((to - from + 540) % 360) - 180;

/** The region, as react-native-maps takes it, that shows all the places. Null if none has a position. */
export function regionAround(places) {
  const placed = places.filter(hasPosition);
  if (placed.length === 0) return null;
  const [{ lat: firstLat, lng: firstLng }] = placed;
  let [south, north, west, east] = [firstLat, firstLat, 0, 0];
  for (const { lat, lng } of placed) {
    south = Math.min(south, lat);
    north = Math.max(north, lat);
    west = Math.min(west, degreesEast(firstLng, lng));
    east = Math.max(east, degreesEast(firstLng, lng));
  }
  return {
    latitude: (south + north) / 2,
    longitude: degreesEast(0, firstLng + (west + east) / 2),
    latitudeDelta: Math.min(170, Math.max(MIN_DEGREES, (north - south) * MARGIN)),
    longitudeDelta: Math.min(360, Math.max(MIN_DEGREES, (east - west) * MARGIN)),
  };
}

/** Where a place falls in a region: `x` from the west and `y` from the north, 0 to 1 when in view. */
export const placeIn = (region, { lat, lng }) => ({
  x: 0.5 + degreesEast(region.longitude, lng) / region.longitudeDelta,
  y: 0.5 - (lat - region.latitude) / region.latitudeDelta,
});

export const isInView = ({ x, y }) => x >= 0 && x < 1 && y >= 0 && y < 1;

/**
 * The units to draw: those in view, and if they are more than a grid has cells, the first in each
 * cell. Zooming in brings out the rest.
 */
export function unitsToDraw(units, region, { columns, rows }) {
  const inView = units.filter((unit) => hasPosition(unit) && isInView(placeIn(region, unit)));
  if (inView.length <= columns * rows) return inView;
  const cells = new Map();
  for (const unit of inView) {
    const { x, y } = placeIn(region, unit);
    const cell = Math.floor(y * rows) * columns + Math.floor(x * columns);
    if (!cells.has(cell)) cells.set(cell, unit);
  }
  return [...cells.values()];
}

/** Widens a region to a frame's shape, so that a mile north is drawn as long as a mile east. */
export function fitToFrame(region, { width, height }) {
  const squeeze = Math.cos((region.latitude * Math.PI) / 180);
  const perPoint = Math.max(
    region.latitudeDelta / height,
    (region.longitudeDelta * squeeze) / width,
  );
  return {
    ...region,
    latitudeDelta: perPoint * height,
    longitudeDelta: (perPoint * width) / squeeze,
  };
}
