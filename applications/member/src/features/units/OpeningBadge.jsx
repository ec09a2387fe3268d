import { memo } from 'react';
import { openingState } from '@pharmacy-club/shared/hours/opening-state';
import { Badge } from '@shared/components';
import { useShownUnit } from './ShownUnit';
import { useMinute } from './useMinute';

const LOOKS = {
  open: { tone: 'green', icon: 'clock-outline' },
  closing: { tone: 'amber', icon: 'clock-alert-outline' },
  closed: { tone: 'red', icon: 'clock-remove-outline' },
  unknown: { tone: 'grey', icon: 'help-circle-outline' },
};

/** `{status, label, tone, icon}` for a unit, kept current. */
export function useOpeningState(unit) {
  const state = openingState(unit, useMinute());
  return { ...state, ...LOOKS[state.status] };
}

const SteadyBadge = memo(Badge);

export function OpeningBadge({ className }) {
  const { label, tone, icon } = useOpeningState(useShownUnit().unit);
  return <SteadyBadge large label={label} tone={tone} icon={icon} className={className} />;
}
