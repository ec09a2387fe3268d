import { newId } from '#platform/database/ids';

export const blankUnit = () => ({
  id: newId(),
  lat: null,
  lng: null,
  phone: '',
  timeZone: null,
  hours: null,
  specialHours: [],
  active: true,
});

export const HALF_A_POSITION = 'Give both lat and lng, or neither.';

/** The coordinate that is missing while the other is there, if any. */
export function missingCoordinate({ lat, lng }) {
  if ((lat === null) === (lng === null)) return undefined;
  return lat === null ? 'lat' : 'lng';
}

export const isClosing = ({ before, after }) => Boolean(before?.active) && !after.active;
