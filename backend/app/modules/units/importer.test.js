import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runImport } from '#platform/imports/run-import';
import { openingState } from '#shared/hours/opening-state';
import { describeOnEachDatabase } from '#testing/each-database';
import { runCommand } from '#testing/processes';
import { unitsImporter } from '#workflows/close-unit';

const BASIC = 'code,name,address,city';
const WEEK = 'monday,tuesday,wednesday,thursday,friday,saturday,sunday';

describeOnEachDatabase('importing units', (club) => {
  const importLines = (...lines) =>
    runImport(unitsImporter, club.club, { file: Buffer.from(lines.join('\n')) });
  const unitCoded = async (code) => (await club.admin.get(`/admin/units?q=${code}`)).items[0];

  test('reads a day in each of its forms, and no day at all as unknown', async () => {
    await importLines(
      `${BASIC},lat,lng,${WEEK}`,
      '0071,A,1 Way,Leeds,"53,8",-1.55,"14:00-17:30,8:30-13:00",19:00 - 2:00,24H,CLOSED,,,10:00-00:00',
      '0072,B,"Unit 3\r\n2  Way",Leeds,,,,,,,,,',
      `0073,C,3 Way,Leeds,,${',closed'.repeat(7)}`,
    );
    expect(await unitCoded('0071')).toMatchObject({
      code: '0071',
      lat: 53.8,
      timeZone: 'Europe/London',
      hours: [
        { day: 0, open: '10:00', close: '00:00' },
        { day: 1, open: '08:30', close: '13:00' },
        { day: 1, open: '14:00', close: '17:30' },
        { day: 2, open: '19:00', close: '02:00' },
        { day: 3, open: '00:00', close: '00:00' },
      ],
    });
    expect(await unitCoded('0072')).toMatchObject({
      address: 'Unit 3, 2 Way',
      lat: null,
      hours: null,
    });
    expect((await unitCoded('0073')).hours).toEqual([]);
  });

  test('updates by code: an absent column changes nothing, and an empty cell clears', async () => {
    const specialHours = [{ date: '2027-12-25', spans: [], note: '' }];
    const unit = await club.addUnit({ phone: '123', specialHours });
    const lines = [
      `${BASIC},phone,active,sunday`,
      `${unit.code},New name,${unit.address},${unit.city},,,closed`,
    ];

    expect(await importLines(...lines)).toMatchObject({ added: 0, changed: 1, unchanged: 0 });
    expect(await unitCoded(unit.code)).toEqual({
      ...unit,
      name: 'New name',
      displayName: 'New name',
      phone: '',
      hours: unit.hours.slice(1),
    });
    expect(await importLines(...lines)).toMatchObject({ added: 0, changed: 0, unchanged: 1 });
  });

  test('reads postcodes, services, a shared PM, and 23:59 as midnight', async () => {
    await importLines(
      `${BASIC},postcode,services,monday,tuesday`,
      'PM1,A,1 Way,Leeds,LS1 4AP,"Parking | Flu jabs, Parking","9:00 AM – 1:00 PM, 2:00 – 6:00 PM",',
      'MID1,B,2 Way,Leeds,,,00:00-23:59,00:00-23:59',
    );
    expect(await unitCoded('PM1')).toMatchObject({
      postcode: 'LS1 4AP',
      services: ['Parking', 'Flu jabs'],
      hours: [
        { day: 1, open: '09:00', close: '13:00' },
        { day: 1, open: '14:00', close: '18:00' },
      ],
    });
    const lateOnMonday = Date.parse('2027-01-04T23:30:00Z');
    expect(openingState(await unitCoded('MID1'), lateOnMonday).label).toBe('Open 24 hours');
  });

  test.each([
    ['53.8,,', 'lng', 'both'],
    ['0,0,', 'lat', '0,0'],
    ['-2.39,53.57,', 'lat', 'open sea. Are lat and lng swapped?'],
    ['-87.63,41.88,', 'lat', 'Antarctica'],
    [
      ',,"9:00-1:00, 2:00-6:00"',
      'monday',
      '"09:00–13:00, 14:00–18:00" or "09:00–01:00, 02:00–06:00"',
    ],
    [',,"09:00-14:00,13:00-18:00"', 'monday', 'overlap'],
  ])('%s makes a bad row', async (cells, column, cause) => {
    const { problems } = await importLines(`${BASIC},lat,lng,monday`, `BAD,A,1 Way,Leeds,${cells}`);
    expect(problems).toMatchObject([{ line: 2, column, message: expect.stringContaining(cause) }]);
  });

  test('warns of a day shift that is written as running overnight', async () => {
    const { warnings } = await importLines(`${BASIC},monday`, 'H2,B,2 Way,Leeds,09:00-05:30');
    expect(warnings).toEqual([expect.stringMatching(/^Line 2: .*17:30/)]);
  });

  test.each([
    ['the back-office', (unit) => club.admin.patch(`/admin/units/${unit.id}`, { active: false })],
    ['a file', (unit) => importLines(`${BASIC},active`, `${unit.code},A,1 Way,Leeds,no`)],
  ])(
    'closing a unit from %s refunds the vouchers tied to it, and no others',
    async (way, close) => {
      const unit = await club.addUnit();
      const member = await club.addMember({ unit });
      await (await club.addTill(unit)).sell(member, '700.00');
      const voucherOf = async (fields) =>
        member.post('/me/vouchers', { typeId: (await club.addVoucherType(fields)).id });
      const [tied, free] = [await voucherOf({ unitId: unit.id }), await voucherOf()];

      await close(unit);
      expect(await member.get('/me')).toMatchObject({
        pointsBalance: 400,
        homeUnit: { active: false },
      });
      expect((await member.get(`/me/vouchers/${tied.id}`)).status).toBe('cancelled');
      expect((await member.get(`/me/vouchers/${free.id}`)).status).toBe('active');
    },
  );

  test('the command is all or nothing, and a running server shows what it did', async () => {
    const file = path.join(club.sandbox.folder, 'units.csv');
    await writeFile(
      file,
      `${BASIC},monday,Manager\nCMD1,A,1 Way,Leeds,24h,X\nCMD2,B,2 Way,Leeds,09:00-13:00:14:00-18:00,Y\n`,
    );
    const run = (...options) => runCommand(club.sandbox, ['import', 'units', file, ...options]);

    const refused = await run();
    expect(refused).toMatchObject({ code: 1, stdout: '' });
    expect(refused.stderr).toContain(
      'Line 3, column monday, "09:00-13:00:14:00-18:00": Write a day as',
    );
    expect(refused.stderr).toContain('unknown column "Manager"');
    expect(await run('--dry-run', '--skip-invalid')).toMatchObject({
      code: 0,
      stdout: 'Dry run of units: 1 added, 0 changed, 0 unchanged, 1 invalid.\n',
    });
    expect(await unitCoded('CMD1')).toBeUndefined();

    expect(await run('--skip-invalid')).toMatchObject({
      code: 0,
      stdout: 'Imported units: 1 added, 0 changed, 0 unchanged, 1 invalid.\n',
      stderr: expect.stringContaining('Line 3'),
    });
    expect((await unitCoded('CMD1')).name).toBe('A');
  });
});
