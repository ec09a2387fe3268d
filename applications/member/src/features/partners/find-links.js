import { telUrl } from '@pharmacy-club/shared/contact-links';
import { find } from 'linkifyjs';

// Nine to fifteen digits, which no date or price has. Digits inside a code are not a number.
const PHONE = /(?:^|[\s:])(\+?\(?\d(?:[ ().-]{0,3}\d){8,14})(?![\w-])/g;

/** The web addresses, e-mail addresses and phone numbers in a text, as `{ type, text, href }`. */
export function findLinks(text) {
  const addresses = find(text, { defaultProtocol: 'https' })
    .map(({ type, value, href }) => ({ type, text: value, href }))
    .filter(({ href }) => /^(https?|mailto):/i.test(href));
  const phones = [...text.matchAll(PHONE)].map(([, number]) => ({
    type: 'phone',
    text: number,
    href: telUrl(number),
  }));
  return [...new Map([...addresses, ...phones].map((link) => [link.href, link])).values()];
}
