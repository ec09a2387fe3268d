import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('units', (club) => {
  const change = (unit, fields) => club.admin.call('PATCH', `/admin/units/${unit.id}`, fields);

  test('members get the active units, whole and alphabetical', async () => {
    const names = ['Zinc', 'Store 10', 'Ébano', 'store 9', 'Acorn'];
    for (const name of names) await club.addUnit({ name, city: 'Orderville' });
    await club.addUnit({ name: 'Gone', city: 'Orderville', active: false });
    const { items, nextCursor } = await (await club.addMember()).get('/units');
    const listed = items.filter(({ city }) => city === 'Orderville').map(({ name }) => name);
    expect(listed).toEqual(['Acorn', 'Ébano', 'store 9', 'Store 10', 'Zinc']);
    expect(nextCursor).toBeNull();
  });

  test('an unchanged list costs a 304, and a changed one comes at once', async () => {
    const unit = await club.addUnit();
    const member = await club.addMember();
    const { etag } = (await member.call('GET', '/units')).headers;
    const askAgain = () => member.call('GET', '/units', undefined, { 'if-none-match': etag });

    await change(unit, { name: unit.name });
    expect(await askAgain()).toMatchObject({ status: 304, body: '' });
    await change(unit, { name: 'Renamed' });
    const { status, body } = await askAgain();
    expect(status).toBe(200);
    expect(body.items.find(({ id }) => id === unit.id).name).toBe('Renamed');
  });

  test('the list is compressed only for a caller who can read that', async () => {
    const { token } = await club.addMember();
    const encodingFor = async (accepted) => {
      const headers = { authorization: `Bearer ${token}`, 'accept-encoding': accepted };
      return (await club.server.inject({ url: '/api/v1/units', headers })).headers[
        'content-encoding'
      ];
    };
    expect(await encodingFor('br, gzip;q=0.8')).toBe('gzip');
    expect(await encodingFor('gzip;q=0, identity')).toBeUndefined();
  });

  test("the time zone is the stated one, else the place's, else the club's", async () => {
    const unit = await club.admin.post('/admin/units', {
      name: 'Bare',
      address: '1 Way',
      city: 'Anywhere',
    });
    expect(unit).toMatchObject({
      timeZone: 'UTC',
      statedTimeZone: null,
      hours: null,
      lat: null,
      active: true,
    });
    const zoneAfter = async (fields) => (await change(unit, fields)).body.timeZone;
    expect(await zoneAfter({ lat: 34.05, lng: -118.24 })).toBe('America/Los_Angeles');
    expect(await zoneAfter({ timeZone: 'Europe/Lisbon' })).toBe('Europe/Lisbon');
    expect(await zoneAfter({ timeZone: null, lat: -23.55, lng: -46.63 })).toBe('America/Sao_Paulo');
  });

  test('a change leaves the other fields alone, and reaches the member whose home it is', async () => {
    const unit = await club.addUnit({ phone: '0117 496 0000' });
    const member = await club.addMember({ unit });
    const specialHours = [
      { date: '2027-12-26', spans: [{ open: '10:00', close: '14:00' }] },
      { date: '2027-12-25', spans: [], note: 'Christmas' },
    ];
    await change(unit, { specialHours });
    expect((await member.get('/me')).homeUnit).toMatchObject({
      phone: unit.phone,
      hours: unit.hours,
      specialHours: specialHours.toReversed(),
    });
  });

  test.each([
    [{ name: ' ' }, 'name'],
    [{ lat: 91 }, 'lat'],
    [{ lng: null }, 'lng'],
    [{ lat: 0, lng: 0 }, 'lat'],
    [{ services: ['Parking, free'] }, 'services.0'],
    [{ hours: Array(2).fill({ day: 1, open: '09:00', close: '17:00' }) }, 'hours'],
    [{ timeZone: 'BST' }, 'timeZone'],
    [{ timeZone: 'Europe/Atlantis' }, 'timeZone'],
    [{ hours: [{ day: 7, open: '09:00', close: '17:00' }] }, 'hours.0.day'],
    [{ hours: [{ day: 1, open: '9:00', close: '17:00' }] }, 'hours.0.open'],
    [{ hours: [{ day: 1 }, null] }, 'hours.1'],
    [{ specialHours: [{ date: '2027-02-30', spans: [] }] }, 'specialHours.0.date'],
    [{ specialHours: Array(2).fill({ date: '2027-02-01', spans: [] }) }, 'specialHours'],
  ])('refuses %j', async (fields, field) => {
    const { status, body } = await change(await club.addUnit(), fields);
    expect(status).toBe(400);
    expect(Object.keys(body.error.fields)).toContain(field);
  });

  test('a name gains its street while it is shared, wherever the member reads it', async () => {
    const first = await club.addUnit({ name: 'Asda', address: '5 Moss Bank Way' });
    const member = await club.addMember({ unit: first });
    await (await club.addTill(first)).sell(member, '10.00');
    const namesRead = async () => [
      (await member.get('/me')).homeUnit.displayName,
      (await member.get('/me/purchases')).items[0].unitName,
    ];
    const second = await club.addUnit({ name: 'Asda', address: '1 Mill Lane' });
    expect(second).toMatchObject({ name: 'Asda', displayName: 'Asda, Mill Lane' });
    expect(await namesRead()).toEqual(Array(2).fill('Asda, Moss Bank Way'));
    await change(second, { name: 'Mill' });
    expect(await namesRead()).toEqual(['Asda', 'Asda']);
  });

  test('the most visited unit is the open one with most purchases', async () => {
    const [usual, other] = [await club.addUnit(), await club.addUnit()];
    const member = await club.addMember();
    const mostVisited = async () => (await member.get('/me/most-visited-unit')).unitId;
    expect(await mostVisited()).toBeNull();
    for (const unit of [usual, usual, other]) await (await club.addTill(unit)).sell(member, '5.00');
    expect(await mostVisited()).toBe(usual.id);
    await change(usual, { active: false });
    expect(await mostVisited()).toBe(other.id);
  });

  test('what was stored before the checks stays, and is flagged until it is mended', async () => {
    const unit = await club.addUnit({ city: 'Flagton' });
    await club.addUnit({ city: 'Flagton', hours: [{ day: 5, open: '19:00', close: '02:00' }] });
    const hours = [
      { day: 1, open: '09:00', close: '05:30' },
      { day: 2, open: '02:00', close: '18:00' },
      { day: 3, open: '00:00', close: '23:59' },
    ];
    const stored = { hours: JSON.stringify(hours), lat: 0, lng: 0 };
    await club.club.db.write((tx) =>
      tx.updateTable('units').set(stored).where('id', '=', unit.id).execute(),
    );
    const flagged = async () => (await club.admin.get('/admin/units?q=flagton&flagged=true')).items;

    await change(unit, { phone: '123' });
    const warnings = [/^Monday/, /^Tuesday/, /^Wednesday/, /^0,0/].map((each) =>
      expect.stringMatching(each),
    );
    expect(await flagged()).toMatchObject([{ id: unit.id, hours, warnings }]);
    await change(unit, { hours: unit.hours, lat: null, lng: null });
    expect(await flagged()).toEqual([]);
  });

  test('a code belongs to one unit, even when two ask for it together', async () => {
    const unit = { code: 'SAME', name: 'Twin', address: '1 Way', city: 'Anywhere' };
    const responses = await Promise.all(
      [1, 2].map(() => club.admin.call('POST', '/admin/units', unit)),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect((await change(await club.addUnit(), { code: 'SAME' })).status).toBe(409);
    expect((await change({ id: 'nothing' }, { name: 'A' })).status).toBe(404);
  });

  test('the back-office searches whatever the accents, and pages without a repeat', async () => {
    const units = [];
    for (const active of [true, false, true])
      units.push(await club.addUnit({ city: 'São Paulo', active }));
    const first = await club.admin.get('/admin/units?q=PAULO+sao&limit=2');
    const second = await club.admin.get(
      `/admin/units?q=PAULO+sao&limit=2&cursor=${first.nextCursor}`,
    );
    expect([...first.items, ...second.items]).toEqual(units);
    expect(second.nextCursor).toBeNull();
    expect((await club.admin.get('/admin/units?q=sao&active=false')).items).toEqual([units[1]]);
    expect((await club.admin.get(`/admin/units?q=${units[2].code}`)).items).toEqual([units[2]]);
  });
});
