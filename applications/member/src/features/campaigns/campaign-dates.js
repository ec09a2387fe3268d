import { formatDay, formatTimestamp } from '@shared/utils/format';
import dayjs from 'dayjs';

// The cache outlives a campaign, so the phone applies the server's rules again, by its own clock.
export const hasEnded = (campaign, now) => Date.parse(campaign.endsAt) < now;

export const isMembersFirst = ({ earlyAccessUntil }, now) =>
  earlyAccessUntil !== null && now < Date.parse(earlyAccessUntil);

/** A day alone promises the whole of it. So midnight is the day before, and other times are said. */
export function describeEnd({ endsAt }) {
  const end = dayjs(endsAt);
  const time = end.format('HH:mm');
  if (time === '00:00') return formatDay(end.subtract(1, 'minute').valueOf());
  return time === '23:59' ? formatDay(endsAt) : formatTimestamp(endsAt);
}
