import { addDays, recordsByDate, versionsNeeded } from '@coachplan/domain';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLiveRefresh } from './useLiveRefresh.js';
import { useScope } from './useSession.js';

const REST_MS = 400;
export const PAGE_DAYS = 28;

const urlOf = (clientId) => `/pro/clients/${encodeURIComponent(clientId)}`;

/** The period of `PAGE_DAYS` that holds the date `daysAgo` before today. */
export function pageAt(today, daysAgo) {
  const to = addDays(today, -daysAgo + (daysAgo % PAGE_DAYS));
  return { from: addDays(to, 1 - PAGE_DAYS), to };
}

function detailQuery(call, clientId) {
  const url = urlOf(clientId);
  return {
    queryKey: [url, 'page', 'detail'],
    queryFn: () => call({ url }).catch((error) => (error.status === 404 ? null : Promise.reject(error))),
  };
}

function recordsQuery(call, clientId, period) {
  const url = urlOf(clientId);
  return {
    queryKey: [url, 'page', 'logs', period],
    queryFn: async () => recordsByDate((await call({ url: `${url}/logs`, params: period })).records),
    staleTime: Infinity,
  };
}

// A published version never changes.
function versionQuery(call, clientId, version) {
  const url = `${urlOf(clientId)}/versions/${version}`;
  return {
    queryKey: [url],
    queryFn: () => call({ url }),
    staleTime: (query) => (query.state.data ? 'static' : 0),
  };
}

/** Gives `prefetch(row of Clients)`, which asks at once for what the page would ask for in three turns. */
export function useClientPrefetch() {
  const { call, queryClient } = useScope();
  return ({ id, today, planVersion }) => {
    queryClient.prefetchQuery(detailQuery(call, id));
    if (planVersion === null) return;
    queryClient.prefetchQuery(recordsQuery(call, id, pageAt(today, 0)));
    queryClient.prefetchQuery(versionQuery(call, id, planVersion));
  };
}

/** What heads a client's page, kept fresh along with their logs. Its data is null once the link has ended. */
export function useClientDetail(clientId) {
  const { call, queryClient } = useScope();
  const url = urlOf(clientId);
  const query = useQuery(detailQuery(call, clientId));
  useLiveRefresh(url, { restMs: REST_MS, clientId });
  // No hint reaches a closed page, so the next visit reads afresh.
  useEffect(() => () => queryClient.removeQueries({ queryKey: [url, 'page'] }), [queryClient, url]);
  return query;
}

/** A Map from each date of `period`, { from?, to }, to its records. All the rows of a period share one request. */
export function useClientRecords(clientId, period, enabled = true) {
  const { call } = useScope();
  return useQuery({ ...recordsQuery(call, clientId, period), enabled });
}

export function useClientVersion(clientId, version) {
  const { call } = useScope();
  return useQuery(versionQuery(call, clientId, version));
}

/** The domain's history for `dates` within `period`. Until it is whole, `lacking` is the query that it waits for. */
export function useClientHistory({ client, versions }, period, dates) {
  const { call } = useScope();
  const records = useClientRecords(client.id, period);
  const known = { today: client.today, versions, recordsOn: (date) => records.data?.get(date) };
  const needed = records.data ? versionsNeeded(known, dates) : [];
  const plans = useQueries({ queries: needed.map((version) => versionQuery(call, client.id, version)) });

  const lacking = [records, ...plans].find((query) => !query.data);
  if (lacking) return { lacking };
  return { history: { ...known, planOf: (version) => plans[needed.indexOf(version)]?.data.plan } };
}
