import { EventEmitter } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { connectApp } from '#testing/live-app';
import { item, useShop } from '#testing/shop';
import { startStandIn } from '#testing/stand-in';
import { CLOSE, LiveChannel } from './channel.js';

describeOnEachDatabase('the live channel', (standIn) => {
  const shop = useShop(standIn);
  const revisionOf = async (member) => (await member.get('/me/wallet')).revision;
  const changePassword = () =>
    shop.member.put('/me/password', {
      currentPassword: shop.member.password,
      password: 'another horse',
    });

  async function openApp(member = shop.member, server = standIn) {
    const app = await connectApp(server.url, member.token);
    expect(await app.next()).toEqual({ type: 'ready', revision: await revisionOf(member) });
    return app;
  }

  const expectNews = async (app, member = shop.member) =>
    expect(await app.next()).toEqual({ type: 'changed', revision: await revisionOf(member) });

  it("tells each of a member's apps of a change, and nobody else", async () => {
    const other = await shop.addMember();
    const [phone, tablet, theirs] = [await openApp(), await openApp(), await openApp(other)];
    await shop.sell([item('120.00')]);
    await expectNews(phone);
    await expectNews(tablet);
    await shop.useCashback('1.00');
    await expectNews(phone);

    await shop.grant('points', 1, other);
    await expectNews(theirs, other);
  });

  it('tells of a change to the home unit, and only those whose home it is', async () => {
    const unit = await standIn.addUnit();
    const local = await standIn.addMember({ unit });
    const [theirs, elsewhere] = [await openApp(local), await openApp()];
    await standIn.admin.patch(`/admin/units/${unit.id}`, { active: false });
    expect(await theirs.next()).toEqual({ type: 'home_unit_changed' });
    await shop.sell([item('1.00')]);
    await expectNews(elsewhere);
  });

  it('says nothing of a sale that was refused', async () => {
    const app = await openApp();
    await shop.trySale([item('1.00')], [{ code: 'NOSUCHCODE' }]);
    await shop.sell([item('1.00')]);
    await expectNews(app);
  });

  it("turns away anything but a member's token", async () => {
    for (const token of [undefined, { a: 1 }, shop.till.key, await standIn.getAdminToken()]) {
      expect(await (await connectApp(standIn.url, token)).closed).toBe(CLOSE.signedOut);
    }
  });

  it('does not keep a till that offers HTTP/2 from selling', async () => {
    const offer = { connection: 'Upgrade, HTTP2-Settings', upgrade: 'h2c', 'http2-settings': '' };
    for (let sale = 0; sale < 2; sale += 1) {
      await shop.till.post('/till/purchases', shop.basket([item('5.00')]), offer);
    }
    expect((await shop.balances())[0]).toBe(10);
  });

  it('ends with the sign-in', async () => {
    const app = await openApp();
    await changePassword();
    expect(await app.closed).toBe(CLOSE.signedOut);
    expect(await (await connectApp(standIn.url, shop.member.token)).closed).toBe(CLOSE.signedOut);
  });

  it("drops a member's oldest app at the eleventh", async () => {
    const oldest = await openApp();
    for (let n = 0; n < 10; n += 1) await openApp();
    expect(await oldest.closed).toBe(CLOSE.tooMany);
  });

  it('finds expiry, a lapsed token and a silent app at a heartbeat', async () => {
    const socket = Object.assign(new EventEmitter(), {
      send: vi.fn(),
      ping: vi.fn(() => socket.emit('pong')),
      close: vi.fn(),
      terminate: vi.fn(),
    });
    await shop.giftCashback('1.00');
    const channel = new LiveChannel(standIn.club);
    await channel.join(socket, shop.member.token);

    shop.travelTo('2027-03-01');
    await channel.heartbeat();
    const types = socket.send.mock.calls.map(([message]) => JSON.parse(message).type);
    expect(types).toEqual(['ready', 'heartbeat', 'changed']);

    shop.travelTo('2027-06-01');
    socket.ping.mockImplementation(() => {});
    await channel.heartbeat();
    expect(socket.close).toHaveBeenCalledWith(CLOSE.signedOut);
    expect(socket.terminate).not.toHaveBeenCalled();
    await channel.heartbeat();
    expect(socket.terminate).toHaveBeenCalled();
  });

  if (standIn.engine === 'postgres') {
    it('reaches an app that is connected to another server', async () => {
      const second = await startStandIn({ env: standIn.sandbox.env });
      onTestFinished(second.close);
      second.clock.now = standIn.clock.now;
      const app = await openApp(shop.member, second);
      await shop.sell([item('120.00')]);
      await expectNews(app);
      await changePassword();
      expect(await app.closed).toBe(CLOSE.signedOut);
    });
  }
});
