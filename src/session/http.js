import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * `code` is our server's own, with `fromServer` set and the error's other fields beside it. Otherwise it is `offline`,
 * `timeout`, or `unexpected_answer` for whatever else replied, such as a captive portal or a proxy.
 */
export class RequestFailure extends Error {
  constructor(details) {
    super(details.code);
    Object.assign(this, details);
  }
}

function failureOf(error) {
  if (!axios.isAxiosError(error)) return error;

  const { response, code } = error;

  if (!response)
    return new RequestFailure({ code: ['ECONNABORTED', 'ETIMEDOUT'].includes(code) ? 'timeout' : 'offline' });

  const { status, data } = response;

  return new RequestFailure(
    typeof data?.error?.code === 'string'
      ? { ...data.error, status, fromServer: true }
      : { code: 'unexpected_answer', status },
  );
}

/** An axios client that rejects with RequestFailure. Given `tokens`, it signs each request and refreshes silently. */
export function createHttp({ serverUrl, transport }, tokens) {
  const http = axios.create({ baseURL: serverUrl, adapter: transport, timeout: REQUEST_TIMEOUT_MS });

  if (tokens) {
    http.interceptors.request.use(async (config) => {
      config.accessToken = await tokens.get();
      config.headers.Authorization = `Bearer ${config.accessToken}`;

      return config;
    });

    http.interceptors.response.use(null, (error) => {
      if (failureOf(error).code !== 'unauthenticated' || !error.config || error.config.isRetry) throw error;

      tokens.reject(error.config.accessToken);

      return http.request({ ...error.config, isRetry: true });
    });
  }

  http.interceptors.response.use(null, (error) => Promise.reject(failureOf(error)));

  return http;
}
