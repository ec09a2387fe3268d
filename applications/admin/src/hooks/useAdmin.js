import { useQuery } from '@tanstack/react-query';
import { getQueryOptions } from '../services/api.js';

export const useAdminQuery = () => useQuery({ ...getQueryOptions('/admin/me'), staleTime: 60_000 });

/** The signed-in administrator's `{id, email, role}`, which is loaded before any page shows. */
export const useAdmin = () => useAdminQuery().data;
