import { Picture } from '@shared/components';
import { useClub } from '@shared/hooks/useClub';

/** The chain's logo, or `fallback` while it has set none. */
export function ClubLogo({ fallback = null }) {
  const logoUrl = useClub((club) => club.logoUrl);
  if (!logoUrl) return fallback;
  return (
    <Picture
      url={logoUrl}
      icon="storefront-outline"
      fit="contain"
      className="h-24 w-48 self-center rounded-2xl"
    />
  );
}
