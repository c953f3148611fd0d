import { apiError, FAULTS } from '../fakes/faults.js';

const TIMEOUT_MS = 15_000;

/** How often a request meets each fate, in each kind of weather. */
const WEATHER = {
  good: { delivered: 1 },
  offline: { offline: 1 },
  loginPage: { loginPage: 4, proxy401: 1, proxy403: 1 },
  serverDown: { serverError: 3, lostRequest: 1 },
  poor: {
    delivered: 6,
    slow: 4,
    duplicated: 2,
    lostRequest: 1,
    lostAnswer: 2,
    arrivesAfterTimeout: 1,
    droppedAfterSending: 1,
    offline: 1,
    serverError: 1,
  },
};

export const WEATHER_WEIGHTS = { good: 3, poor: 5, offline: 4, loginPage: 1, serverDown: 1 };

const SPENDS_NO_ATTEMPT = new Set(['delivered', 'slow', 'duplicated', 'offline', 'droppedAfterSending']);

/** The line between one phone and the server. `refusesWhole(op)` marks an op that earns its batch a 400. */
export function simulatedLine({ clock, random, oracle, tally, accountId, transport, weather, refusesWhole }) {
  const wait = (ms) => new Promise((resolve) => clock.setTimeout(resolve, ms));
  const inTime = (deliver, longest) =>
    wait(random.below(longest))
      .then(deliver)
      .finally(() => wait(random.below(longest)));
  const later = (deliver) => void wait(random.below(4 * TIMEOUT_MS)).then(deliver);

  const fates = {
    ...FAULTS,
    delivered: (deliver) => inTime(deliver, 100),
    slow: (deliver) => inTime(deliver, TIMEOUT_MS / 2),
    duplicated: (deliver) => inTime(deliver, 100).finally(() => later(deliver)),
    lostRequest: () => wait(TIMEOUT_MS).then(FAULTS.timeout),
    lostAnswer: (deliver) => inTime(deliver, 100).then(fates.lostRequest),
    arrivesAfterTimeout: (deliver) => fates.lostRequest().finally(() => later(deliver)),
    droppedAfterSending: (deliver) => inTime(deliver, 100).then(FAULTS.offline),
    serverError: () => inTime(() => apiError(random.pick([408, 429, 500, 503])), 100),
  };

  return (request) => {
    const ops = request.data?.ops ?? [];
    const fate = random.weighted(WEATHER[weather()]);
    tally(fate);
    oracle.sent(accountId, ops);
    if (!SPENDS_NO_ATTEMPT.has(fate)) oracle.metTrouble(ops);
    return fates[fate](async () => (ops.some(refusesWhole) ? apiError(400) : transport(request)));
  };
}
