import helmet from '@fastify/helmet';
import escape from 'escape-html';
import { DateTime } from 'luxon';
import { getPublicSettings } from '#modules/club-settings';
import { contactLinks } from '#shared/contact-links';
import { palette } from '#shared/palette';
import { getNotice } from './notice.js';

const STYLE = `
  body { max-width: 42rem; margin: 0 auto; padding: 1rem; font: 1.125rem/1.6 system-ui, sans-serif;
    color: ${palette.text}; overflow-wrap: anywhere; }
  h1, h2 { color: ${palette.skyInk}; line-height: 1.25; }
  h1 { font-size: 1.5rem; }
  h2 { font-size: 1.25rem; }
  a { color: ${palette.skyDeep}; }
  li { margin: 0.5rem 0; }
  .notice { white-space: pre-wrap; }`;

function contactList(settings) {
  const items = contactLinks(settings).map(
    ({ text, href }) => `<li><a href="${escape(href)}">${escape(text)}</a></li>`,
  );
  return items.length > 0 ? `<ul>${items.join('')}</ul>` : '<p>Ask at any of our units.</p>';
}

function render({ text, updatedAt }, settings, zone) {
  const day = updatedAt && DateTime.fromISO(updatedAt, { zone, locale: 'en' });
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy notice · ${escape(settings.name)}</title>
<style>${STYLE}</style>
<main>
  <h1>${escape(settings.name)}: privacy notice</h1>
  ${day ? `<p>Last changed on ${day.toFormat('d MMMM yyyy')}</p>` : ''}
  <p class="notice">${escape(text)}</p>
  <h2 id="delete-account">Delete your account</h2>
  <p>In the app, or after you <a href="/sign-in">sign in on the web</a>, open Profile and choose
    Delete account. Your balances and vouchers are lost, your personal data is erased, and your
    purchases are kept without your name. If you cannot sign in, contact us.</p>
  <h2 id="contact">Contact us</h2>
  ${contactList(settings)}
</main>
</html>`;
}

/** The stores' reviewers and robots read this, so it needs neither a script nor the web build. */
export async function privacyPage(server, { club }) {
  await server.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  server.get('/privacy', async (request, reply) => {
    const page = render(
      await getNotice(club),
      await getPublicSettings(club),
      club.settings.timeZone,
    );
    return reply.type('text/html; charset=utf-8').header('cache-control', 'no-cache').send(page);
  });
}
