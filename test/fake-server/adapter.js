import axios, { AxiosError } from 'axios';
import { gunzipSync } from 'node:zlib';

import { readRequest } from '../support/read-request.js';

function bodyOf({ data, headers }) {
  if (data == null) return undefined;

  const bytes = Buffer.from(data);

  return readRequest(headers.get('Content-Encoding') === 'gzip' ? gunzipSync(bytes) : bytes);
}

/** An axios adapter that hands each request to `router`, and notes it in `requests`. */
export const adapterFor = (router, requests) => async (config) => {
  const { pathname: path, searchParams } = new URL(axios.getUri(config));
  const { method, headers } = config;
  const request = { method, path, query: Object.fromEntries(searchParams), body: bodyOf(config) };

  requests.push(request);

  const { status, text, ...answer } = await router.handle({ ...request, get: (name) => headers.get(name) });
  const response = { status, data: text, headers: answer.headers, config };

  if (config.validateStatus?.(status) === false) {
    throw new AxiosError(`Request failed with status code ${status}`, AxiosError.ERR_BAD_REQUEST, config, {}, response);
  }

  return response;
};
