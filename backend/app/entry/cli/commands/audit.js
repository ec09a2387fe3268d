import { CommandError } from '#platform/errors';
import { audit } from '#workflows/audit';
import { withExistingClub } from '../with-club.js';

export function addAuditCommand(program) {
  program
    .command('audit')
    .description('check balances against the ledger, lots against points, and every voucher')
    .action(() =>
      withExistingClub(async (club) => {
        const { members, entries, vouchers, differences } = await audit(club);
        const checked = `members: ${members}, entries: ${entries}, vouchers: ${vouchers}`;
        for (const difference of differences) console.log(difference);
        if (differences.length > 0) {
          throw new CommandError(`Figures that do not agree: ${differences.length} (${checked}).`);
        }
        console.log(`All figures agree (${checked}).`);
      }),
    );
}
