import { randomInt } from 'node:crypto';
import nodemailer from 'nodemailer';
import { readClubSettings } from '#modules/club-settings';
import { invalidField } from '#platform/errors';
import { hashPassword, limitGuesses } from '#platform/passwords';
import { rateLimit } from '#platform/rate-limits/rate-limit';
import { compactCode } from '#shared/text';
import { savePassword } from './change-password.js';
import { consentTo, isClaimed } from './consent.js';
import {
  findMemberBy,
  findResetCode,
  insertResetCode,
  lockMember,
  updateMember,
} from './repository.js';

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
  const { name } = await readClubSettings(club.db.read);
  const { mailFrom, smtpUrl } = club.settings;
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

const wrongCode = () =>
  invalidField('code', 'That code is wrong or has run out. Ask for a new one.');

/** For an imported member this is the claim, at which they accept the terms. */
export async function resetPassword(club, request, address) {
  const { email, code, password, acceptTerms, termsVersion } = request;
  const findCode = (connection, memberId) =>
    findResetCode(connection, hashOf(club, memberId, code), club.clock.now());
  const found = await limitGuesses(club, { account: `reset ${email}`, address }, async () =>
    findCode(club.db.read, (await findMemberBy(club.db.read, 'email', email))?.id),
  );
  if (!found) throw wrongCode();

  const passwordHash = await hashPassword(password);
  return club.db.write(async (tx) => {
    const member = await lockMember(tx, found.memberId);
    if (!member || !(await findCode(tx, member.id))) throw wrongCode();
    if (!isClaimed(member)) {
      if (!acceptTerms)
        throw invalidField('acceptTerms', 'Accept the terms to use your card here.');
      await updateMember(tx, member.id, await consentTo(tx, termsVersion, club.clock.now()));
    }
    return savePassword(tx, club, member, passwordHash);
  });
}
