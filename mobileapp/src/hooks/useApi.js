import { useMutation, useQuery } from '@tanstack/react-query';
import { useScope } from './useSession.js';

export const apiQuery = (call, url, params) => ({
  queryKey: params ? [url, params] : [url],
  queryFn: () => call({ url, params }),
});

/** A GET, cached under [url, params] and fetched again on foreground and reconnect. */
export function useApiQuery(url, { params, ...options } = {}) {
  const { call } = useScope();
  return useQuery({ ...apiQuery(call, url, params), ...options });
}

/** A request that needs a connection. `refreshes` lists the urls whose queries it outdates. */
export function useApiMutation(requestOf, { refreshes = [] } = {}) {
  const { call, queryClient } = useScope();
  return useMutation({
    mutationFn: (input) => call(requestOf(input)),
    onSuccess: () => Promise.all(refreshes.map((url) => queryClient.invalidateQueries({ queryKey: [url] }))),
  });
}
