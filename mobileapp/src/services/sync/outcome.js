export const isSignedOutCode = (code) => code === 'unauthorized' || code === 'account_deleted';

// A Wi-Fi login page answers 200 too.
export const isOurHealth = (data) => data?.status === 'ok';

const isOurError = (data) => typeof data?.error?.code === 'string' && typeof data.error.message === 'string';

const notOurs = { kind: 'trouble', reached: false, message: 'The server could not be reached' };

function classify(answer, isExpected) {
  const { status, data } = answer;
  if (status >= 200 && status < 300) {
    return isExpected(data, status) ? { kind: 'ok', reached: true, status, data } : notOurs;
  }
  // A Wi-Fi login page or a proxy may answer anything, 401 and 403 included. Only our own errors refuse.
  if (!isOurError(data)) return notOurs;
  const { code, message } = data.error;
  if (status === 401 && isSignedOutCode(code)) return { kind: 'signedOut', reached: true, code, message };
  const passing = status >= 500 || status === 408 || status === 429;
  return { kind: passing ? 'trouble' : 'refused', reached: true, code, message };
}

/**
 * Sends a request and says what came of it, as { kind, reached, data?, code?, message? }. Never rejects.
 *   ok         a 2xx that passes `isExpected(data, status)`
 *   offline    no connection: wait, and count no attempt
 *   trouble    a timeout, 5xx, 408, 429, or an answer that isn't our API's: count an attempt and back off
 *   refused    any other 4xx of ours
 *   signedOut  our own 401
 * `reached` says whether our API itself answered.
 */
export async function outcomeOf(send, isExpected) {
  let answer;
  try {
    answer = await send();
  } catch (error) {
    if (error?.kind === 'offline') return { kind: 'offline', reached: false, message: 'Needs connection' };
    return { kind: 'trouble', reached: false, message: 'The server did not answer' };
  }
  return classify(answer, isExpected);
}
