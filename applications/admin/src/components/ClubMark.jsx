export function ClubMark({ size, className = '' }) {
  return (
    <img
      src={`${import.meta.env.BASE_URL}icon.png`}
      alt=""
      width={size}
      height={size}
      className={`rounded-3 ${className}`}
    />
  );
}
