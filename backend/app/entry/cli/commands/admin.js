import { InvalidArgumentError, Option } from 'commander';
import {
  addAdmin,
  generatePassword,
  listAdmins,
  removeAdmin,
  setAdminPassword,
} from '#modules/admins';
import { email } from '#shared/schemas/account';
import { STAFF_ROLES } from '#shared/staff-roles';
import { withClub } from '../with-club.js';

function parseEmail(text) {
  const { data, error } = email.safeParse(text);
  if (error) throw new InvalidArgumentError(error.issues[0].message);
  return data;
}

const withNewPassword =
  (save) =>
  (address, { role }) =>
    withClub(async (club) => {
      const password = generatePassword();
      await save(club, address, password, role);
      console.log(password);
    });

export function addAdminCommand(program) {
  const admin = program.command('admin').description("manage the back-office's administrators");
  const aboutOne = (name, description) =>
    admin.command(name).description(description).argument('<email>', 'e-mail address', parseEmail);

  aboutOne('add', 'create an administrator, and print a generated password')
    .addOption(
      new Option('--role <role>', 'what they may do').choices(STAFF_ROLES).default('owner'),
    )
    .action(withNewPassword(addAdmin));
  aboutOne('reset', 'replace a forgotten password, and print the new one').action(
    withNewPassword(setAdminPassword),
  );
  aboutOne('remove', "end an administrator's access").action((address) =>
    withClub((club) => removeAdmin(club, address)),
  );
  admin
    .command('list')
    .description('print the administrators')
    .action(() =>
      withClub(async (club) => {
        for (const row of await listAdmins(club.db.read)) console.log(row.email);
      }),
    );
}
