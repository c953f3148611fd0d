import { useEffect } from 'react';
import { apiQuery, useApiQuery } from './useApi.js';
import { useAccount, useScope } from './useSession.js';

export const CLIENTS_URL = '/pro/clients';

/** The professional's clients. */
export const useRoster = () => useApiQuery(CLIENTS_URL);

/** Asks for a professional's clients while the code of their home screen still loads. */
export function useRosterPrefetch() {
  const { call, queryClient } = useScope();
  const isPro = useAccount().user.role === 'pro';
  useEffect(() => {
    if (isPro) queryClient.prefetchQuery(apiQuery(call, CLIENTS_URL));
  }, [isPro, call, queryClient]);
}
