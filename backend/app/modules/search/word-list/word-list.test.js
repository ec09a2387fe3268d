import { expect, test } from 'vitest';
import { newSearchWord } from '#shared/schemas/search-word';
import { describeOnEachDatabase } from '#testing/each-database';
import { dumpClub } from '#testing/dump';
import { phraseKey, STARTING_ENTRIES } from './word-list.js';

test('every starting entry has an id of its own, and could be saved from the form', () => {
  const firsts = STARTING_ENTRIES.map(({ kind, phrases }) => `${kind} ${phrases[0]}`);
  expect(firsts.filter((first, at) => firsts.indexOf(first) !== at)).toEqual([]);
  for (const entry of STARTING_ENTRIES) {
    expect(newSearchWord.parse(entry)).toEqual(entry);
    expect([...entry.phrases, ...entry.searchFor].filter((text) => !phraseKey(text))).toEqual([]);
  }
});

describeOnEachDatabase('the word list', (club) => {
  const PATH = '/admin/search-words';
  const find = (member, q) => member.get(`/products?${new URLSearchParams({ q })}`);

  test("a chain's entries and its changes to the starting list take effect at once", async () => {
    const member = await club.addMember();
    await club.addProduct({ name: 'Woollen mittens' });
    await club.addProduct({ name: 'Fabric bandage' });
    const entry = await club.admin.post(PATH, {
      kind: 'complaint',
      phrases: ['frozen fingers'],
      searchFor: ['mittens'],
    });
    expect(await find(member, 'Frozen finger')).toMatchObject({
      items: [{ name: 'Woollen mittens', match: 'related' }],
      advice: 'pharmacist',
    });
    await club.admin.patch(`${PATH}/${entry.id}`, { kind: 'doctor' });
    expect(await find(member, 'frozen fingers')).toMatchObject({ items: [], advice: 'doctor' });

    const [plasters] = (await club.admin.get(`${PATH}?q=elastoplast`)).items;
    expect((await find(member, 'plasters')).items).toHaveLength(1);
    await club.admin.patch(`${PATH}/${plasters.id}`, { active: false });
    expect((await find(member, 'plasters')).items).toEqual([]);
    expect((await club.admin.get(`${PATH}?active=false`)).items).toEqual([
      { ...plasters, active: false },
    ]);
  });

  test('pages hold every entry once', async () => {
    const ids = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await club.admin.get(`${PATH}?limit=100&cursor=${cursor}`);
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    }
    expect(new Set(ids).size).toBe(ids.length);
    expect(ids.length).toBeGreaterThanOrEqual(STARTING_ENTRIES.length);
  });

  test.each([
    [{ phrases: [] }, 400],
    [{ phrases: ['for the'] }, 400],
    [{ searchFor: [] }, 400],
    [{ kind: 'brand' }, 400],
    [{ phrases: ['Pains in chest'] }, 409],
  ])('refuses %j', async (fields, status) => {
    const body = { kind: 'everyday', phrases: ['gizmo'], searchFor: ['comb'], ...fields };
    expect((await club.admin.call('POST', PATH, body)).status).toBe(status);
  });

  test('a search that finds nothing is listed once several have made it, until it is mended', async () => {
    const listed = async () => {
      await club.moveClock({ advanceMs: 60_000 });
      return (await club.admin.get('/admin/empty-searches')).items;
    };
    const type = async (member, text) => {
      for (const length of [4, 5, text.length]) await find(member, text.slice(0, length));
    };
    const loner = await club.addMember();
    for (let time = 0; time < 4; time += 1) {
      await type(loner, 'Quokkabrush');
      expect(await listed()).toEqual([]);
    }
    expect(JSON.stringify(await dumpClub(club.club.db))).not.toMatch(/quokka/i);

    // Members fall into groups by chance, and those of one group count as one.
    for (let count = 0; count < 8; count += 1) await type(await club.addMember(), 'quokkabrush');
    expect(await listed()).toEqual([
      { query: 'quokkabrush', searches: 12, lastSearchedAt: expect.any(String) },
    ]);

    await club.addProduct({ name: 'Hair comb' });
    await club.admin.post(PATH, {
      kind: 'everyday',
      phrases: ['quokkabrush'],
      searchFor: ['comb'],
    });
    expect(await listed()).toEqual([]);
  });
});
