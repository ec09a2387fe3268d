import { withClub } from '../with-club.js';

export function addServeCommand(program) {
  program
    .command('serve')
    .description('serve the API, the member app at / and the back-office at /admin')
    .action(async () => {
      const { serveUntilStopped } = await import('../../server/serve.js');
      await withClub((club) => serveUntilStopped(club, (url) => console.log(url)));
    });
}
