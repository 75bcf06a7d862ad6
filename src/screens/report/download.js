import { strFromU8 } from 'fflate';

import { RequestFailure } from '#src/session/http.js';

// Longer than the server allows itself to make a file.
const TIMEOUT_MS = 60_000;

/** A refusal comes as JSON where bytes were asked for, and the silent token refresh needs its code. */
function readBody(data, headers) {
  const bytes = new Uint8Array(data);

  return headers.get('Content-Type')?.startsWith('application/json') ? JSON.parse(strFromU8(bytes)) : bytes;
}

/** A document of the server's, as `share.file` takes it. It goes round the store, where nothing may keep it. */
export async function download(http, url, { locale, signal }) {
  const { data, headers, status } = await http.get(url, {
    params: { locale },
    responseType: 'arraybuffer',
    signal,
    timeout: TIMEOUT_MS,
    transformResponse: readBody,
  });
  const name = headers.get('Content-Disposition')?.match(/filename="?([\w-]+\.\w+)/)?.[1];

  // A captive portal says 200 to anything, with a page of its own.
  if (!name) throw new RequestFailure({ code: 'unexpected_answer', status });

  return { bytes: data, name, type: headers.get('Content-Type').split(';')[0] };
}
