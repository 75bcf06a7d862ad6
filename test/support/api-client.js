/** Each call gives `{ status, headers, body }`, whatever the status. */
export function createApiClient(url, accessTokenOf = () => null) {
  async function send(method, path, body, headers) {
    const accessToken = await accessTokenOf();
    const isJson = body !== undefined && !(body instanceof FormData);

    const response = await fetch(url + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJson && !(body instanceof Uint8Array) ? JSON.stringify(body) : body,
    });

    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get('Content-Type')?.startsWith('application/json');

    return { status: response.status, headers: response.headers, body: hasJson ? JSON.parse(bytes) : bytes };
  }

  return {
    send,
    get: (path, query) => send('GET', query ? `${path}?${new URLSearchParams(query)}` : path),
    post: (path, body, headers) => send('POST', path, body, headers),
  };
}

/** An answer in a few words to compare: `200`, `409 last_admin`, `422 invalid email:required`. */
export function outcomeOf({ status, body: { error } }) {
  const issues = error?.issues?.map(({ path, code }) => `${path}:${code}`) ?? [];

  return [status, error?.code, ...issues].filter(Boolean).join(' ');
}
