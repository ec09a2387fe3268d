import { afterEach, expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { deleteEndedMessages } from './inbox.js';
import { sendCampaign } from './send-campaign.js';

const DAY = 86_400_000;
const at = (milliseconds) => new Date(milliseconds).toISOString();

function helpers(t) {
  afterEach(() => t.clock.reset());
  const addCampaign = (fields) =>
    t.admin.post('/admin/campaigns', {
      title: 'Sun care',
      body: '20% off',
      startsAt: at(t.clock.now() - DAY),
      endsAt: at(t.clock.now() + DAY),
      ...fields,
    });
  const find = async (caller, path, { id }) =>
    (await caller.get(`${path}?limit=100`)).items.find((item) => item.id === id);
  return { addCampaign, find };
}

describeOnEachDatabase('campaigns', (t) => {
  const { addCampaign, find } = helpers(t);

  test('acceptance 12: a campaign that has ended is shown nowhere', async () => {
    const member = await t.addMember();
    const campaign = await addCampaign();
    expect(await find(member, '/campaigns', campaign)).toMatchObject({ title: 'Sun care' });

    t.clock.advance(DAY + 1000);
    expect(await find(member, '/campaigns', campaign)).toBeUndefined();
    expect(await find(t.anyone, '/public/campaigns', campaign)).toBeUndefined();
    expect((await member.call('GET', `/campaigns/${campaign.id}`)).status).toBe(404);
    expect(await find(t.admin, '/admin/campaigns', campaign)).toMatchObject({ stage: 'ended' });
  });

  test('one whose units have all closed is shown nowhere, until one reopens', async () => {
    const member = await t.addMember();
    const ids = [(await t.addUnit()).id, (await t.addUnit()).id];
    const campaign = await addCampaign({ unitIds: ids });
    const setOpen = (id, active) => t.admin.patch(`/admin/units/${id}`, { active });
    for (const id of ids) await setOpen(id, false);
    expect(await find(member, '/campaigns', campaign)).toBeUndefined();
    expect(await find(t.anyone, '/public/campaigns', campaign)).toBeUndefined();
    expect((await find(t.admin, '/admin/campaigns', campaign)).stage).toBe('units_closed');
    expect((await t.admin.call('POST', `/admin/campaigns/${campaign.id}/send`)).status).toBe(409);

    await setOpen(ids[1], true);
    expect((await find(t.anyone, '/public/campaigns', campaign)).unitIds).toEqual([ids[1]]);
  });

  test('early access lies within the campaign', async () => {
    const inDays = (days) => at(t.clock.now() + days * DAY);
    const { id } = await addCampaign({ earlyAccessUntil: inDays(0.5) });
    await expect(addCampaign({ earlyAccessUntil: inDays(2) })).rejects.toThrow('earlyAccessUntil');
    for (const changes of [{ earlyAccessUntil: inDays(-2) }, { endsAt: inDays(0.25) }]) {
      await expect(t.admin.patch(`/admin/campaigns/${id}`, changes)).rejects.toThrow(
        'earlyAccessUntil',
      );
    }
  });

  test('one that has not started, or is deactivated, is hidden', async () => {
    const member = await t.addMember();
    const later = await addCampaign({ startsAt: at(t.clock.now() + DAY / 2) });
    const stopped = await addCampaign();
    await t.admin.patch(`/admin/campaigns/${stopped.id}`, { active: false });
    expect(await find(member, '/campaigns', later)).toBeUndefined();
    expect(await find(member, '/campaigns', stopped)).toBeUndefined();
    t.clock.advance(DAY / 2);
    expect(await find(member, '/campaigns', later)).toBeDefined();
  });

  test('early access is for members, and then for the public feed', async () => {
    const member = await t.addMember();
    const campaign = await addCampaign({ earlyAccessUntil: at(t.clock.now() + DAY / 2) });
    expect(await find(member, '/campaigns', campaign)).toMatchObject({ membersFirst: true });
    expect(await find(t.anyone, '/public/campaigns', campaign)).toBeUndefined();
    expect((await t.anyone.call('GET', `/campaigns/${campaign.id}`)).status).toBe(401);

    t.clock.advance(DAY / 2);
    const open = { membersFirst: false };
    expect(await find(member, '/campaigns', campaign)).toMatchObject(open);
    expect(await find(t.anyone, '/public/campaigns', campaign)).toMatchObject(open);
  });

  test('a prescription-only product is never promoted, even if it became one later', async () => {
    const [unit, closed] = [await t.addUnit(), await t.addUnit({ active: false })];
    const member = await t.addMember({ unit });
    const plain = await t.addProduct();
    const later = await t.addProduct();
    const prescribed = await t.addProduct({ requiresPrescription: true });
    const campaign = await addCampaign({
      unitIds: [closed.id, unit.id],
      productIds: [prescribed.id, later.id, plain.id],
    });
    await t.admin.patch(`/admin/products/${later.id}`, { requiresPrescription: true });

    const promoted = { productIds: [plain.id] };
    expect(await find(member, '/campaigns', campaign)).toMatchObject(promoted);
    expect(await find(t.anyone, '/public/campaigns', campaign)).toMatchObject(promoted);
    expect(await member.get(`/campaigns/${campaign.id}`)).toMatchObject({
      ...promoted,
      units: [{ id: unit.id, name: unit.name }],
      products: [{ id: plain.id, price: '2.50', availability: { level: 'unknown' } }],
    });
  });

  test('bad dates, links and pictures are refused by field, and change nothing', async () => {
    const campaign = await addCampaign();
    for (const change of [
      { endsAt: at(t.clock.now() - 2 * DAY) },
      { startsAt: '2027-01-01' },
      { unitIds: ['nothing'] },
      { productIds: ['nothing'] },
      { imageUrl: 'javascript:alert(1)' },
      { title: ' ' },
    ]) {
      const { status, body } = await t.admin.call(
        'PATCH',
        `/admin/campaigns/${campaign.id}`,
        change,
      );
      expect([status, Object.keys(body.error.fields)]).toEqual([400, Object.keys(change)]);
    }
    expect(await t.admin.get(`/admin/campaigns/${campaign.id}`)).toEqual(campaign);
  });

  test('a change keeps the fields that it does not name', async () => {
    const imageUrl = 'https://example.com/sun.png';
    const campaign = await addCampaign({ imageUrl, earlyAccessUntil: at(t.clock.now() + DAY) });
    const changed = await t.admin.patch(`/admin/campaigns/${campaign.id}`, { body: '30% off' });
    expect(changed).toEqual({ ...campaign, body: '30% off' });
  });

  test('search ignores case and accents, takes % as text, and pages through equal dates', async () => {
    const startsAt = at(t.clock.now() - DAY);
    for (const title of ['Été 10%', 'ÉTÉ 10% again', 'Ete 10% more', 'Ete 100']) {
      await addCampaign({ title, startsAt });
    }
    const path = `/admin/campaigns?limit=2&q=${encodeURIComponent('10% ete')}`;
    const first = await t.admin.get(path);
    const second = await t.admin.get(`${path}&cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
      'Ete 10% more',
      'ÉTÉ 10% again',
      'Été 10%',
    ]);
    expect(second.nextCursor).toBeNull();
  });
});

describeOnEachDatabase('campaign messages', (t) => {
  const { addCampaign } = helpers(t);
  const send = ({ id }) => t.admin.call('POST', `/admin/campaigns/${id}/send`);
  const audience = ({ id }) => t.admin.get(`/admin/campaigns/${id}/audience`);
  const inboxOf = async (member) =>
    (await member.get('/me/messages')).items.map(({ campaignId }) => campaignId);
  const storedFor = (member) =>
    t.club.db.read.selectFrom('inbox').selectAll().where('memberId', '=', member.id).execute();

  async function addListener() {
    const member = await t.addMember();
    await member.patch('/me', { campaignPushOptIn: true });
    return member;
  }

  test('go once, to those who had opted in, and stay until acknowledged', async () => {
    const campaign = await addCampaign();
    const before = (await audience(campaign)).recipients;
    const [listener, other, silent] = [
      await addListener(),
      await addListener(),
      await t.addMember(),
    ];
    expect(await audience(campaign)).toEqual({ recipients: before + 2, sentAt: null });

    const sent = (await send(campaign)).body;
    expect(sent).toEqual({ recipients: before + 2, sentAt: expect.any(String) });
    expect(await inboxOf(listener)).toEqual([campaign.id]);
    await listener.delete(`/me/messages/${campaign.id}`);
    await listener.delete(`/me/messages/${campaign.id}`);
    await silent.patch('/me', { campaignPushOptIn: true });

    expect((await send(campaign)).body).toEqual(sent);
    expect(await audience(campaign)).toEqual(sent);
    expect(await Promise.all([listener, other, silent].map(inboxOf))).toEqual([
      [],
      [campaign.id],
      [],
    ]);
  });

  test('senders that race, batch by batch, reach everyone once', async () => {
    const listeners = await Promise.all([1, 2, 3, 4, 5].map(addListener));
    const campaign = await addCampaign();
    const { recipients } = await audience(campaign);
    const race = [1, 2, 3].map((limit) => sendCampaign(t.club, campaign.id, { limit }));
    for (const result of await Promise.all(race)) expect(result.recipients).toBe(recipients);
    for (const member of listeners) expect(await inboxOf(member)).toEqual([campaign.id]);
  });

  test('sending that was cut short goes on from where it stopped', async () => {
    const listeners = await Promise.all([1, 2, 3].map(addListener));
    const campaign = await addCampaign();
    const { recipients } = await audience(campaign);
    let writes = 0;
    const write = (work) =>
      (writes += 1) > 2 ? Promise.reject(new Error('cut')) : t.club.db.write(work);
    const cutShort = sendCampaign({ ...t.club, db: { write } }, campaign.id, { limit: 1 });
    await expect(cutShort).rejects.toThrow('cut');

    expect((await audience(campaign)).sentAt).toBeNull();
    expect((await send(campaign)).body.recipients).toBe(recipients);
    for (const member of listeners) expect(await inboxOf(member)).toEqual([campaign.id]);
  });

  test('wait for the start, and go with the end or on opting out', async () => {
    const [member, leaver] = [await addListener(), await addListener()];
    const campaign = await addCampaign({ startsAt: at(t.clock.now() + DAY / 2) });
    await send(campaign);
    await leaver.patch('/me', { campaignPushOptIn: false });
    expect(await inboxOf(member)).toEqual([]);

    t.clock.advance(DAY / 2);
    await deleteEndedMessages(t.club);
    expect([await inboxOf(member), await inboxOf(leaver)]).toEqual([[campaign.id], []]);

    t.clock.advance(DAY);
    expect(await inboxOf(member)).toEqual([]);
    await deleteEndedMessages(t.club);
    expect(await storedFor(member)).toEqual([]);
  });

  test('cannot be sent for a campaign that has ended or is deactivated', async () => {
    const ended = await send(await addCampaign({ endsAt: at(t.clock.now() - 1000) }));
    const inactive = await send(await addCampaign({ active: false }));
    expect([ended.status, ended.body.error.code]).toEqual([409, 'campaign_ended']);
    expect([inactive.status, inactive.body.error.code]).toEqual([409, 'campaign_inactive']);
  });

  test('are erased with the account', async () => {
    const member = await addListener();
    await send(await addCampaign());
    expect(await storedFor(member)).toHaveLength(1);
    await member.delete('/me', { password: member.password });
    expect(await storedFor(member)).toEqual([]);
  });
});
