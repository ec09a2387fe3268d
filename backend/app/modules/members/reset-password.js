import { randomInt } from 'node:crypto';
import nodemailer from 'nodemailer';
import { invalidField } from '#platform/errors';
import { hashPassword, limitGuesses } from '#platform/passwords';
import { rateLimit } from '#platform/rate-limits/rate-limit';
import { compactCode } from '#shared/text';
import { savePassword } from './change-password.js';
import { findMemberBy, findResetCode, insertResetCode, lockMember } from './repository.js';

const CODE_MINUTES = 30;

const codesForAccount = rateLimit('codes for account', { max: 5, minutes: 15 });
const codesFromAddress = rateLimit('codes from address', { max: 50, minutes: 15 });

const hashOf = (club, memberId, code) =>
  club.tokens.fingerprint(`reset ${memberId} ${compactCode(code)}`);

/** Digits only, so that it can be read out over the counter and typed on a keypad. */
export async function issueResetCode(club, memberId) {
  const code = String(randomInt(10 ** 7, 10 ** 8));
  const expiresAt = club.clock.now() + CODE_MINUTES * 60_000;
  const codeHash = hashOf(club, memberId, code);
  await club.db.write((tx) => insertResetCode(tx, { codeHash, memberId, expiresAt }));
  return { code, expiresAt };
}

async function mailCode(club, email) {
  const member = await findMemberBy(club.db.read, 'email', email);
  if (!member) return;
  const { code } = await issueResetCode(club, member.id);
  const { name, mailFrom, smtpUrl } = club.settings;
  await nodemailer.createTransport(smtpUrl).sendMail({
    from: { name, address: mailFrom },
    to: { address: member.email },
    subject: `Your ${name} password code`,
    text: `Your code is ${code}. Enter it in the app within ${CODE_MINUTES} minutes to choose a new password.\n\nIf you did not ask for it, you can ignore this message.`,
  });
}

/** The mail goes out after the response, which is the same, and as quick, for an unknown address. */
export async function requestResetCode(club, email, address) {
  await codesFromAddress.count(club, address);
  await codesForAccount.count(club, email);
  if (!club.settings.smtpUrl) return { delivery: 'staff' };
  // A mail server's refusal quotes the address, so only its code is logged.
  mailCode(club, email).catch(({ code }) => club.log.error({ code }, 'A reset mail was not sent'));
  return { delivery: 'email' };
}

export async function resetPassword(club, { email, code, password }, address) {
  async function guess() {
    const known = await findMemberBy(club.db.read, 'email', email);
    const passwordHash = await hashPassword(password);
    return club.db.write(async (tx) => {
      const member = known && (await lockMember(tx, known.id));
      const valid =
        member && (await findResetCode(tx, hashOf(club, member.id, code), club.clock.now()));
      return valid && savePassword(tx, club, member, passwordHash);
    });
  }
  const member = await limitGuesses(club, { account: `reset ${email}`, address }, guess);
  if (!member) throw invalidField('code', 'That code is wrong or has run out. Ask for a new one.');
  return member;
}
