import { expect, test } from 'vitest';
import { describeOnEachDatabase } from '#testing/each-database';

describeOnEachDatabase('the privacy notice', (t) => {
  const readPage = async () => (await fetch(`${t.url}/privacy`)).text();

  test('a club that has written none shows what the software does, and how to delete', async () => {
    const { text, updatedAt } = await t.anyone.get('/club/privacy');
    expect([text, updatedAt]).toEqual([expect.stringContaining('reminders'), null]);
    expect(await readPage()).toMatch(/reminders[^]*id="delete-account"[^]*Ask at any/);
  });

  test('an edit is public at once, as text, with the ways to reach the club', async () => {
    const text = 'We keep <script>little</script> & no more.';
    await t.admin.patch('/admin/privacy', { text });
    await t.admin.patch('/admin/settings', { name: 'A <b> Club', contactPhone: '+44 (0)117 496' });

    expect((await t.anyone.get('/club/privacy')).text).toBe(text);
    const page = await readPage();
    expect(page).toContain('We keep &lt;script&gt;little&lt;/script&gt; &amp; no more.');
    expect(page).toContain('href="tel:+44117496"');
    expect(page).toContain('Last changed on');
    expect(page).not.toMatch(/<script|<b>/);
  });

  test('an empty notice, and one written over a newer one, are refused', async () => {
    await t.admin.patch('/admin/privacy', { text: 'Second' });
    const statusOf = async (body) => (await t.admin.call('PATCH', '/admin/privacy', body)).status;
    expect(await statusOf({ text: ' ' })).toBe(400);
    expect(await statusOf({ text: 'Third', expected: { text: 'First' } })).toBe(409);
    expect((await t.anyone.get('/club/privacy')).text).toBe('Second');
  });
});
