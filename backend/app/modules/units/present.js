import timeZoneAt from '@photostructure/tz-lookup';

/** A stored unit as the API shows it. Its zone is the stated one, else its place's, else the club's. */
export const presentUnit = (unit, settings) => ({
  ...unit,
  timeZone:
    unit.timeZone ?? (unit.lat === null ? settings.timeZone : timeZoneAt(unit.lat, unit.lng)),
});

export const presentUnitToAdmin = (unit, settings) => ({
  ...presentUnit(unit, settings),
  statedTimeZone: unit.timeZone,
});
