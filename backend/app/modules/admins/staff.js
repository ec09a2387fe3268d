import { advisoryLock } from '#platform/database/statement';
import { conflict, notFound } from '#platform/errors';
import { toInstant } from '#platform/http/responses';
import { addAdmin, generatePassword, setAdminPassword } from './admins.js';
import { findAdminBy, listAdmins, updateAdmin } from './repository.js';

const present = ({ id, email, role, createdAt }) => ({
  id,
  email,
  role,
  createdAt: toInstant(createdAt),
});

async function requireAdmin(connection, id) {
  const admin = await findAdminBy(connection, 'id', id);
  if (!admin) throw notFound('There is no such administrator.');
  return admin;
}

export const getStaff = async ({ db }) => ({
  items: (await listAdmins(db.read)).map(present),
  nextCursor: null,
});

export const getStaffMember = async ({ db }, id) => present(await requireAdmin(db.read, id));

export async function addStaffMember(club, { email, role }) {
  const password = generatePassword();
  return { ...present(await addAdmin(club, email, password, role)), password };
}

export async function resetStaffPassword(club, id) {
  const { email } = await requireAdmin(club.db.read, id);
  const password = generatePassword();
  return { ...present(await setAdminPassword(club, email, password)), password };
}

/** Only an owner can manage staff, so the club must keep one. */
const changeStaffMember = ({ db }, id, changes) =>
  db.write(async (tx) => {
    await advisoryLock(tx, 'staff');
    const admin = await requireAdmin(tx, id);
    if (admin.role === changes.role) return present(admin);
    const changed = await updateAdmin(tx, admin.email, changes);
    if (!(await findAdminBy(tx, 'role', 'owner'))) {
      throw conflict('last_owner', 'The club needs an owner. Make someone else an owner first.');
    }
    return present(changed);
  });

export const changeRole = (club, id, role) => changeStaffMember(club, id, { role });

export const removeStaffMember = (club, id) =>
  changeStaffMember(club, id, { removedAt: club.clock.now() });
