import { Badge } from '@shared/components';
import { useNow } from '@shared/hooks/useNow';
import { isMembersFirst } from './campaign-dates';

export function MembersFirstBadge({ campaign }) {
  if (!isMembersFirst(campaign, useNow())) return null;
  return <Badge label="Members first" tone="amber" icon="star" />;
}
