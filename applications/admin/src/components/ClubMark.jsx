import { useClub } from '../hooks/useClub.js';

export function ClubMark({ size, className = '' }) {
  const { logoUrl } = useClub();
  return (
    <img
      src={logoUrl ?? `${import.meta.env.BASE_URL}icon.png`}
      alt=""
      width={size}
      height={size}
      className={`rounded-3 object-fit-contain ${className}`}
    />
  );
}
