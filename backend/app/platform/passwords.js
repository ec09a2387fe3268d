import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { rateLimit } from '#platform/rate-limits/rate-limit';
import { ApiError } from './errors.js';

// Hashes run on libuv's four threads, which also sync each sale to disk.
const HASHES_AT_A_TIME = 2;
const hashQueue = pLimit(HASHES_AT_A_TIME);
const guessQueue = pLimit(HASHES_AT_A_TIME);

// Someone guessing from one address stops only themselves. Guesses from many addresses hold the
// account's owner back too, so that limit is wider, and every one of them lifts within minutes.
const guessesAtAccountFromAddress = rateLimit('account and address', { max: 10, minutes: 5 });
const guessesAtAccount = rateLimit('account', { max: 50, minutes: 5 });
const guessesFromAddress = rateLimit('address', { max: 200, minutes: 5 });

// The library's defaults are Argon2id with 19 MiB and two passes. Keyboards differ in how they
// compose an accented letter, hence the normalising.
export const hashPassword = (password) => hashQueue(() => hash(password.normalize('NFKC')));

let decoyHash;

/** Takes as long for an account that does not exist or has no password, so that timing gives nothing away. */
export async function passwordMatches(account, password) {
  const stored = account?.passwordHash ?? (await (decoyHash ??= hashPassword('decoy')));
  const matches = await hashQueue(() => verify(stored, password.normalize('NFKC')));
  return matches && Boolean(account?.passwordHash);
}

/**
 * Runs `guess`, which only reads, under the limits on guessing. It counts, and writes, only if it
 * returns something falsy. A guess holds its place in the queue until it is counted, so sending
 * many at once gains at most one more try.
 */
export async function limitGuesses(club, { account, address }, guess) {
  const limits = [
    [guessesFromAddress, address],
    [guessesAtAccountFromAddress, `${account}\n${address}`],
    [guessesAtAccount, account],
  ];
  const forEachLimit = (step) =>
    Promise.all(limits.map(([limit, subject]) => limit[step](club, subject)));

  // Someone who is already stopped takes no place in the queue.
  await forEachLimit('check');
  return guessQueue(async () => {
    await forEachLimit('check');
    const outcome = await guess();
    if (!outcome) await forEachLimit('count');
    return outcome;
  });
}

/** The same error for an unknown address and a wrong password. */
export async function checkCredentials(club, role, { account, email, password, address }) {
  const guess = () => passwordMatches(account, password);
  if (!(await limitGuesses(club, { account: `${role} ${email}`, address }, guess))) {
    throw new ApiError(401, 'wrong_credentials', 'That e-mail address or password is not right.');
  }
}

/** For a signed-in call that needs the password again. It is 403, since 401 ends the sign-in. */
export async function confirmPassword(club, account, { password, address, field = 'password' }) {
  const guess = () => passwordMatches(account, password);
  if (!(await limitGuesses(club, { account: account.id, address }, guess))) {
    const message = 'That password is not right.';
    throw new ApiError(403, 'wrong_password', message, { [field]: message });
  }
}
