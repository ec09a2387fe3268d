/** The first number in `text`, without its extension or a bracketed trunk zero. Null if none. */
export function telUrl(text) {
  const [number] = text.replace(/^(\+\d+)\s*\(0\)/, '$1').match(/\+?\(?\d[\d\s().-]+/) ?? [];
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}

/** The ways to reach the club that its settings give, each as `{type, text, href}`. */
export const contactLinks = ({ contactPhone = '', contactEmail, contactWebsite }) =>
  [
    { type: 'phone', text: contactPhone, href: telUrl(contactPhone.replaceAll('/', ' ')) },
    { type: 'email', text: contactEmail, href: `mailto:${contactEmail}` },
    { type: 'url', text: contactWebsite, href: contactWebsite },
  ].filter(({ text, href }) => text && href);
