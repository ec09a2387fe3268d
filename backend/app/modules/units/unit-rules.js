import { feature as territoryAt } from '@rapideditor/country-coder';
import { newId } from '#platform/database/ids';

const ANTARCTIC_LATITUDE = -60;

export const blankUnit = () => ({
  id: newId(),
  lat: null,
  lng: null,
  phone: '',
  postcode: '',
  services: [],
  timeZone: null,
  hours: null,
  specialHours: [],
  active: true,
});

// A territory's outline takes in its coastal waters, so a pier or a small island passes.
const isInhabited = (lat, lng) =>
  lat > ANTARCTIC_LATITUDE && territoryAt([lng, lat], { level: 'territory' }) !== null;

/** `{field, message}` if a unit cannot be where its coordinates say. */
export function positionProblem({ lat, lng }) {
  if (lat === null && lng === null) return null;
  if (lat === null || lng === null) {
    return { field: lat === null ? 'lat' : 'lng', message: 'Give both lat and lng, or neither.' };
  }
  if (lat === 0 && lng === 0) {
    return { field: 'lat', message: '0,0 is no position. Leave both empty if it is unknown.' };
  }
  if (isInhabited(lat, lng)) return null;
  const place = lat > ANTARCTIC_LATITUDE ? 'the open sea' : 'Antarctica';
  const advice = isInhabited(lng, lat)
    ? 'Are lat and lng swapped?'
    : 'Check both, and their signs.';
  return { field: 'lat', message: `${lat},${lng} is in ${place}. ${advice}` };
}

export const isClosing = ({ before, after }) => Boolean(before?.active) && !after.active;
