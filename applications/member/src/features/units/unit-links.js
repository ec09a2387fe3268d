import { telUrl } from '@pharmacy-club/shared/contact-links';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { fullAddress } from '@pharmacy-club/shared/units/address';
import { openLink } from '@shared/utils/open-link';
import { hasPosition } from './distance';

// Android reads brackets as the ends of a pin's label.
const encode = (text) => encodeURIComponent(text).replace(/\(/g, '%28').replace(/\)/g, '%29');

export function mapsUrl(unit, system = Platform.OS) {
  const { lat, lng } = unit;
  const [name, address] = [unit.name, fullAddress(unit)].map(encode);
  const [pinned, searched] = {
    ios: [
      `https://maps.apple.com/?ll=${lat},${lng}&q=${name}`,
      `https://maps.apple.com/?q=${address}`,
    ],
    android: [`geo:0,0?q=${lat},${lng}(${name})`, `geo:0,0?q=${address}`],
    web: [
      `https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}#map=17/${lat}/${lng}`,
      `https://www.openstreetmap.org/search?query=${address}`,
    ],
  }[system];
  return hasPosition(unit) ? pinned : searched;
}

export const phoneUrl = ({ phone }) => telUrl(phone ?? '');

export const openUnitPage = (unit) => router.push(`/units/${unit.id}`);

export const openInMaps = (unit) =>
  openLink(mapsUrl(unit), `No maps app opened. The address is ${fullAddress(unit)}.`);

export const callUnit = (unit) =>
  openLink(phoneUrl(unit), `This device cannot call. The number is ${unit.phone}.`);
