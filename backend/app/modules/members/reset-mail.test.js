import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { startStandIn } from '#testing/stand-in';

test('a forgotten password is reset by mail, and an unknown address gets the same reply', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo.map(({ address }) => address), body: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const t = await startStandIn({
    env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` },
  });
  onTestFinished(() => Promise.all([t.close(), new Promise((done) => smtp.close(done))]));

  const { email } = await t.addMember();
  const ask = (address) => t.anyone.post('/auth/password-reset-codes', { email: address });
  expect(await ask('unknown@example.com')).toEqual({ delivery: 'email' });
  expect(await ask(email)).toEqual({ delivery: 'email' });
  await expect.poll(() => mails.map(({ to }) => to), { timeout: 20_000 }).toEqual([[email]]);

  const [, code] = /Your code is (\d{8})/.exec(mails[0].body);
  await t.anyone.post('/auth/password-resets', { email, code, password: 'a new password' });
  const signedIn = await t.anyone.post('/auth/sign-in', { email, password: 'a new password' });
  expect(signedIn.member.email).toBe(email);
});
