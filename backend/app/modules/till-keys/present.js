import { toInstant } from '#platform/http/responses';

export const presentTillKey = ({ keyHash, createdAt, revokedAt, ...shown }) => ({
  ...shown,
  createdAt: toInstant(createdAt),
  revokedAt: toInstant(revokedAt),
});
