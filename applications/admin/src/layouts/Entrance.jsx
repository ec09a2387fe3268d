import { useQuery } from '@tanstack/react-query';
import { Loaded } from '../components/Loaded.jsx';
import { ClubContext } from '../hooks/useClub.js';
import { SignInAgain, SignInPage } from '../pages/SignInPage.jsx';
import { reading } from '../services/api.js';
import { session } from '../services/session.js';
import { OfficeFrame } from './OfficeFrame.jsx';

export function Entrance() {
  const { token, lapsed } = session.useValue();
  const clubQuery = useQuery({ ...reading('/club'), staleTime: 'static' });
  return (
    <Loaded query={clubQuery}>
      {(club) => (
        <ClubContext value={club}>
          {token ? <OfficeFrame /> : <SignInPage />}
          {lapsed && <SignInAgain />}
        </ClubContext>
      )}
    </Loaded>
  );
}
