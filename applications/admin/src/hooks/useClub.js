import { createContext, use } from 'react';

export const ClubContext = createContext(null);

/** The club's name, currency and time zone, which are loaded before any page shows. */
export const useClub = () => use(ClubContext);
