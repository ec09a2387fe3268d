import { useQuery } from '@tanstack/react-query';
import { QueryView } from '../components/QueryView.jsx';
import { ClubContext } from '../hooks/useClub.js';
import { SignInAgain, SignInPage } from '../pages/SignInPage.jsx';
import { getQueryOptions } from '../services/api.js';
import { useSession } from '../services/session.js';
import { OfficeLayout } from './OfficeLayout.jsx';

export function SignInGate() {
  const { token, expired } = useSession();
  const clubQuery = useQuery({ ...getQueryOptions('/club'), staleTime: Infinity });
  // Every save reads the club again. If that fails, the page says so for its own calls.
  return (
    <QueryView query={clubQuery.data ? { data: clubQuery.data } : clubQuery}>
      {(club) => (
        <ClubContext value={club}>
          {token ? <OfficeLayout /> : <SignInPage />}
          {expired && <SignInAgain />}
        </ClubContext>
      )}
    </QueryView>
  );
}
