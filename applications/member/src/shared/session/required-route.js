import { useUpdateRequired } from '../hooks/useUpdateRequired';
import { useMember } from './member';
import { useSession } from './store';

/** The screen that must come before the club's own screens, or null when they are open. */
export function useRequiredRoute({ needsHomeUnit = true } = {}) {
  const member = useMember();
  const rejected = useSession((session) => session.endedBy === 'rejected');
  if (useUpdateRequired()) return '/update';
  if (!member) return rejected ? '/sign-in' : '/welcome';
  return member.homeUnit?.active || !needsHomeUnit ? null : '/choose-unit';
}
