import { addTillKey, listAllTillKeys, newTillKey, revokeTillKey } from '#modules/till-keys';
import { findUnitByCode } from '#modules/units';
import { CommandError } from '#platform/errors';
import { withExistingClub } from '../with-club.js';

async function unitIdOf(club, code) {
  const unit = await findUnitByCode(club.db.read, code);
  if (!unit) throw new CommandError(`There is no unit with the code ${code}.`);
  return unit.id;
}

const add = (code, { label }) =>
  withExistingClub(async (club) => {
    const { data, error } = newTillKey.safeParse({ unitId: await unitIdOf(club, code), label });
    if (error) throw new CommandError(`--label: ${error.issues[0].message}`);
    console.log((await addTillKey(club, data.unitId, data.label)).key);
  });

const list = (code) =>
  withExistingClub(async (club) => {
    const unitId = code && (await unitIdOf(club, code));
    const keys = await listAllTillKeys(club.db.read, unitId);
    for (const { id, unitCode, hint, createdAt, revokedAt, label } of keys) {
      const state = revokedAt ? 'revoked' : 'active';
      console.log([id, unitCode, `…${hint}`, createdAt, state, label].join('\t').trimEnd());
    }
  });

const revoke = (idOrKey) =>
  withExistingClub(async (club) => {
    const { hint, unitCode } = await revokeTillKey(club, idOrKey);
    console.error(`The key of unit ${unitCode} that ends in ${hint} is revoked.`);
  });

export function addTillKeyCommand(program) {
  const tillKey = program.command('till-key').description('manage the keys that tills call with');
  tillKey
    .command('add')
    .description('make a key for a unit, and print it this once')
    .argument('<unit-code>', "the unit's code")
    .option('--label <text>', 'which till it is for')
    .action(add);
  tillKey
    .command('list')
    .description("print each key's id, unit, ending, date, state and label")
    .argument('[unit-code]', 'only the keys of this unit')
    .action(list);
  tillKey
    .command('revoke')
    .description('stop a key from working, at once')
    .argument('<id-or-key>', 'an id from the list, or the key itself')
    .action(revoke);
}
