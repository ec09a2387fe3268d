import { splitServices, unitFields } from '@pharmacy-club/shared/schemas/unit';
import { z } from 'zod';
import { Pill } from '../components/Pill.jsx';
import { FlaggedUnits, UnitWarnings } from '../components/UnitWarnings.jsx';
import { specialDates, weekHours } from '../fields/hours.jsx';
import { decimal, text, textOrNull } from '../fields/plain-types.jsx';

const serviceList = { ...text, toForm: (names = []) => names.join(', '), toApi: splitServices };

export const units = {
  path: 'units',
  title: 'Units',
  noun: 'unit',
  about: 'The pharmacies of the chain.',
  searchBy: 'name, address, city or code',
  importable: true,
  deactivation: {
    off: 'Close',
    on: 'Reopen',
    state: 'Closed',
    effect:
      'It leaves the app. Members who have it as their home unit are asked to choose again, and vouchers tied to it are cancelled and refunded.',
  },
  Extra: UnitWarnings,
  ListExtra: FlaggedUnits,
  activeStatus: ({ warnings }) => (warnings.length > 0 ? <Pill tone="amber">Check</Pill> : null),
  schema: z.object(unitFields).partial(),
  fields: [
    { name: 'name', label: 'Name', type: text, width: 8, column: 1 },
    {
      name: 'code',
      label: 'Code',
      type: text,
      width: 4,
      column: 2,
      hint: 'How files and tills name this unit.',
    },
    { name: 'address', label: 'Address', type: text, width: 8, column: 3 },
    { name: 'city', label: 'City', type: text, width: 4, column: 4 },
    { name: 'postcode', label: 'Postcode', type: text, optional: true, width: 3 },
    { name: 'phone', label: 'Phone', type: text, optional: true, width: 3 },
    { name: 'lat', label: 'Latitude', type: decimal, optional: true, width: 3 },
    { name: 'lng', label: 'Longitude', type: decimal, optional: true, width: 3 },
    {
      name: 'timeZone',
      label: 'Time zone',
      type: textOrNull,
      optional: true,
      hint: "Such as Europe/London. Left empty, it follows the coordinates, or else the club's.",
      toForm: (unit) => unit.statedTimeZone ?? '',
    },
    {
      name: 'services',
      label: 'Services',
      type: serviceList,
      optional: true,
      hint: 'Between commas, such as Vaccinations, Parking. Members filter by these words.',
    },
    { name: 'hours', label: 'Opening hours', type: weekHours, optional: true },
    { name: 'specialHours', label: 'Special dates', type: specialDates, optional: true },
  ],
};
