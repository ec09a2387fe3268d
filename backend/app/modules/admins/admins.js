import { randomBytes } from 'node:crypto';
import { newId } from '#platform/database/ids';
import { conflict, notFound } from '#platform/errors';
import { checkCredentials, confirmPassword, hashPassword } from '#platform/passwords';
import { isTokenValid, revokeToken } from '#platform/token-revocation';
import { findAdminBy, insertAdmin, lockAdmin, saveTokenState, updateAdmin } from './repository.js';

export const generatePassword = () => randomBytes(10).toString('hex');

export async function addAdmin(club, email, password, role = 'owner') {
  const passwordHash = await hashPassword(password);
  const admin = await club.db.write((tx) =>
    insertAdmin(tx, { id: newId(), email, passwordHash, role, createdAt: club.clock.now() }),
  );
  const taken = `${email} is already an administrator.`;
  if (!admin) throw conflict('email_taken', taken, { email: taken });
  return admin;
}

async function changeAdmin(club, email, changes) {
  const admin = await club.db.write((tx) => updateAdmin(tx, email, changes));
  if (!admin) throw notFound(`${email} is not an administrator.`);
  return admin;
}

export const setAdminPassword = async (club, email, password) =>
  changeAdmin(club, email, { passwordHash: await hashPassword(password) });

/** The row stays, because the record of changes names it. */
export const removeAdmin = (club, email) =>
  changeAdmin(club, email, { removedAt: club.clock.now() });

export async function signInAdmin(club, { email, password }, address) {
  const account = await findAdminBy(club.db.read, 'email', email);
  await checkCredentials(club, 'admin', { account, email, password, address });
  return account;
}

export async function findAdminByToken(club, token) {
  const claims = club.tokens.read('admin', token);
  const admin = claims && (await findAdminBy(club.db.read, 'id', claims.sub));
  return admin && isTokenValid(admin, claims) ? admin : null;
}

export function signOutAdmin(club, { id }, token) {
  const claims = club.tokens.read('admin', token);
  return club.db.write(async (tx) =>
    saveTokenState(tx, id, revokeToken(await lockAdmin(tx, id), claims, club.clock.now())),
  );
}

export async function changeOwnPassword(club, admin, { currentPassword, password }, address) {
  await confirmPassword(club, admin, {
    password: currentPassword,
    address,
    field: 'currentPassword',
  });
  return setAdminPassword(club, admin.email, password);
}
