import { createTable } from '../tables.js';

export async function up(db) {
  await createTable(db, 'units', {
    id: 'text primary key',
    code: 'text not null unique',
    name: 'text not null',
    address: 'text not null',
    city: 'text not null',
    lat: 'real',
    lng: 'real',
    phone: "text not null default ''",
    // Only a zone that was stated. The default follows the coordinates, so it is not stored.
    timeZone: 'text',
    hours: 'text',
    specialHours: "text not null default '[]'",
    active: 'integer not null default 1',
  });
}
