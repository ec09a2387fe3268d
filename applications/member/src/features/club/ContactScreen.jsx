import { contactLinks } from '@pharmacy-club/shared/contact-links';
import { ContactLinks, Screen, Text } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';
import { APP_VERSION } from '@shared/utils/app-version';
import { ClubLogo } from './ClubLogo';

export function ContactScreen() {
  const club = useClub();
  const links = contactLinks(club);
  return (
    <Screen title="Contact us">
      <ClubLogo />
      <Text variant="title">{club.name}</Text>
      <ContactLinks links={links} />
      <Text>
        {links.length > 0 ? 'You can also ask' : 'Ask'} at any of our units about your card, your
        balance or your data.
      </Text>
      <Text variant="small" tone="muted">
        App version {APP_VERSION}
      </Text>
    </Screen>
  );
}
