// The cache outlives a campaign, so the phone applies the server's rules again, by its own clock.
export const hasEnded = (campaign, now) => Date.parse(campaign.endsAt) < now;

export const isMembersFirst = ({ earlyAccessUntil }, now) =>
  earlyAccessUntil !== null && now < Date.parse(earlyAccessUntil);
