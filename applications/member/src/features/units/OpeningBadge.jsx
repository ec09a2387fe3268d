import { memo } from 'react';
import { openingState } from '@pharmacy-club/shared/hours/opening-state';
import { Badge } from '@shared/components';
import { useCurrentMinute } from '@shared/hooks/useNow';
import { formatTimeOfDay } from '@shared/utils/format';

const LOOKS = {
  open: { tone: 'green', icon: 'clock-outline' },
  closing: { tone: 'amber', icon: 'clock-alert-outline' },
  closed: { tone: 'grey', icon: 'weather-night' },
  unknown: { tone: 'grey', icon: 'help-circle-outline' },
};

/** `{status, label, tone, icon}` for a unit, kept current. */
export function useOpeningState(unit) {
  const state = openingState(unit, useCurrentMinute(), formatTimeOfDay);
  return { ...state, ...LOOKS[state.status] };
}

// A list hands a card another unit with every key, and most have the same hours.
const SteadyBadge = memo(Badge);

export function OpeningBadge({ unit, className }) {
  const { label, tone, icon } = useOpeningState(unit);
  return <SteadyBadge large label={label} tone={tone} icon={icon} className={className} />;
}
