/**
 * A small client for the API. Each call gives { status, headers, body }, and never throws on a status.
 * A body that is text, bytes or a form is sent as it is, and any other as JSON.
 */
export function fetchClient(url, token) {
  async function request(method, path, body, headers = {}) {
    const isForm = body instanceof FormData;
    const isRaw = isForm || typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isRaw ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(bytes) : bytes };
  }
  return {
    request,
    get: (path, headers) => request('GET', path, undefined, headers),
    post: (path, body, headers) => request('POST', path, body, headers),
    put: (path, body, headers) => request('PUT', path, body, headers),
    delete: (path, body, headers) => request('DELETE', path, body, headers),
  };
}

/** The body of an answer that must have succeeded. */
export async function ok(answer) {
  const { status, body } = await answer;
  if (status >= 300) throw new Error(`Expected success, got ${status}: ${JSON.stringify(body)}`);
  return body;
}

/** "404 not_found", to compare in one assertion. A success is just its status. */
export async function outcome(answer) {
  const { status, body } = await answer;
  return body.error ? `${status} ${body.error.code}` : String(status);
}
