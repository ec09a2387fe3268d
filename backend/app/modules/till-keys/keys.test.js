import { expect, it } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';
import { runCommand } from '#testing/processes';

describeOnEachDatabase('the till-key command', (standIn) => {
  const tillKey = (...args) => runCommand(standIn.sandbox, ['till-key', ...args]);
  const statusWith = async (key) =>
    (await standIn.as(key).call('POST', '/till/voucher-checks', { code: 'ANY' })).status;

  it('adds, lists and revokes keys while the server runs', async () => {
    const { code } = await standIn.addUnit();
    const added = await tillKey('add', code, '--label', 'Front counter');
    expect(added.stdout).toMatch(/^\S+\n$/);
    const keys = [added.stdout.trim(), (await tillKey('add', code)).stdout.trim()];
    expect(await statusWith(keys[0])).toBe(404);

    const listed = (await tillKey('list')).stdout;
    expect(listed).not.toContain(keys[0]);
    const [id] = /^\S+(?=.*active\tFront counter$)/m.exec(listed);
    await tillKey('revoke', id);
    expect(await Promise.all(keys.map(statusWith))).toEqual([401, 404]);
    await tillKey('revoke', keys[1]);
    expect(await statusWith(keys[1])).toBe(401);
  });

  it('fails with a message for a unit or a key that does not exist', async () => {
    for (const action of ['add', 'revoke']) {
      const failure = { code: 1, stdout: '', stderr: expect.stringContaining('There is no') };
      expect(await tillKey(action, 'NONE')).toEqual(failure);
    }
  });
});
