/** Returns a function that gives each open club its own `create(club)`, made on first use. */
export function perClub(create) {
  const instances = new WeakMap();
  return (club) => {
    if (!instances.has(club)) instances.set(club, create(club));
    return instances.get(club);
  };
}
