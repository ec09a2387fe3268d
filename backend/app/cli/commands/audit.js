import { audit } from '#backend/ledger/audit';
import { Failure } from '../failure.js';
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
          throw new Failure(`Figures that do not agree: ${differences.length} (${checked}).`);
        }
        console.log(`All figures agree (${checked}).`);
      }),
    );
}
