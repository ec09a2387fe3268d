import { statSync } from 'node:fs';

const listed = (lines) =>
  (lines.length > 0 ? lines : ['none']).map((line) => `  ${line}`).join('\n');

/** What the operator must know and do after restoring `file`. */
export function describeRestore(file, { backupTakenAt, tillKeys, admins }) {
  const moment =
    backupTakenAt ?? `${statSync(file).mtime.toISOString()} or before (the file's date)`;
  return `The club is restored as it stood at ${moment}. Everything after that is missing.
Every sign-in and reset code has ended. Passwords are those of that moment.

These till keys work. Revoke any that you had revoked since, with "till-key revoke ID":
${listed(tillKeys.map(({ id, unitCode, hint, label }) => `${id}  ${unitCode}  …${hint}  ${label}`.trimEnd()))}

These administrators can sign in. Use "admin remove" or "admin reset" where that had changed:
${listed(admins.map(({ email, role }) => `${email}  ${role}`))}

Then start the server, and do again what was done since that moment:
  1. Add the till keys and administrators, import the files, and repeat the back-office's changes.
  2. Delete the accounts that were deleted. Members who joined must register again.
  3. Have each till resend its sales, voids and returns in order. Repeats change nothing.
  4. Run "audit".
The drill, with sales whose vouchers were lost, is under "Restoring" in docs/running.md.`;
}
