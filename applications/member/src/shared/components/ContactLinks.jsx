import { openLink } from '../utils/open-link';
import { Row, RowGroup } from './Row';

const TYPES = {
  phone: { icon: 'phone-outline', title: 'Call' },
  email: { icon: 'email-outline', title: 'Write an e-mail' },
  url: { icon: 'web', title: 'Open the website' },
};

/** A row for each `{ type, text, href }`. A link inside a sentence would be too small for a thumb. */
export function ContactLinks({ links }) {
  if (links.length === 0) return null;
  return (
    <RowGroup>
      {links.map(({ type, text, href }) => (
        <Row
          key={href}
          role="link"
          {...TYPES[type]}
          subtitle={text}
          onPress={() => openLink(href, `No app on this device opens ${text}.`)}
        />
      ))}
    </RowGroup>
  );
}
