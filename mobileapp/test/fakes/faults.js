const noAnswer = (kind) => Object.assign(new Error(kind), { kind });

const ERROR_CODES = { 400: 'bad_request', 401: 'unauthorized', 403: 'forbidden', 413: 'too_large' };

/** What a request can meet. Each takes `deliver`, which hands the request to the server. */
export const FAULTS = {
  offline: () => Promise.reject(noAnswer('offline')),
  timeout: () => Promise.reject(noAnswer('timeout')),
  silence: () => new Promise(() => {}),
  lostAnswer: (deliver) => deliver().then(FAULTS.timeout),
  loginPage: async () => ({ status: 200, data: '<html>Sign in to the guest Wi-Fi</html>' }),
  proxy401: async () => ({ status: 401, data: '<html>Proxy sign-in</html>' }),
  proxy403: async () => ({ status: 403, data: { error: 'blocked' } }),
};

/** An error answer in our API's own shape. */
export const apiError = (status, code = ERROR_CODES[status] ?? 'error', message = `Answered ${status}`) => ({
  status,
  data: { error: { code, message } },
});

/** Stands between a transport and its server, to record requests and make them fail. */
export function createFaults() {
  let rules = [];
  const requests = [];

  return {
    requests,
    /**
     * `fault` is a name in FAULTS, an HTTP status, or (deliver, request) => answer. It hits the next
     * `times` requests to `url` for which `when(request)` holds: by default, all of them until `heal`.
     */
    fail(fault, { times = Infinity, url, when = () => true } = {}) {
      const answer = typeof fault === 'number' ? async () => apiError(fault) : (FAULTS[fault] ?? fault);
      rules.push({ answer, times, hits: (request) => (!url || request.url === url) && when(request) });
    },
    heal() {
      rules = [];
    },
    around: (transport) => async (request) => {
      requests.push(request);
      const rule = rules.find(({ times, hits }) => times > 0 && hits(request));
      if (!rule) return transport(request);
      rule.times -= 1;
      return rule.answer(() => transport(request), request);
    },
  };
}
