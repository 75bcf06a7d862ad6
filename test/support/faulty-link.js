import { LEAST_LOAD_BYTES } from '@staffetta/domain/sync/request';
import axios, { AxiosError } from 'axios';
import { gunzipSync, gzipSync } from 'node:zlib';

import { readRequest } from './read-request.js';

const overHttp = axios.getAdapter('http');

const fail = (code, config) => Promise.reject(new AxiosError(code, code, config));

function answer(config, status, data) {
  const response = { status, data, headers: {}, config };

  return status === 200 ? response : Promise.reject(new AxiosError('', 'ERR_BAD_RESPONSE', config, {}, response));
}

/** What can befall one request. `send()` takes it to the server; `detain()` resolves at the link's next `deliver()`. */
const FAULTS = {
  none: ({ send }) => send(),
  lostRequest: ({ config }) => fail('ERR_NETWORK', config),
  hang: ({ config }) => fail('ECONNABORTED', config),
  lostAnswer: ({ send, config }) => send().finally(() => fail('ECONNABORTED', config)),
  repeat: ({ send }) => send().then(send, send),
  portal: ({ config }) => answer(config, 200, '<html>Wi-Fi del rifugio</html>'),
  portalJson: ({ config }) => answer(config, 200, '{"results":[],"ok":true}'),
  portalLogin: ({ config }) => answer(config, 401, '<html>Accedi al Wi-Fi</html>'),
  badGateway: ({ config }) => answer(config, 502, 'Bad Gateway'),
  slowRequest: ({ send, detain }) => detain().then(send),
  slowAnswer: ({ send, detain }) => send().finally(detain),
  lateRequest({ send, detain, config }) {
    detain()
      .then(send)
      .catch(() => {});

    return fail('ECONNABORTED', config);
  },
};

export const LINK_FAULTS = Object.keys(FAULTS);

/** The way from a phone to the server at `urlOf()`. Its `transport` is an axios adapter. */
export function createFaultyLink(urlOf) {
  const detained = [];
  const detain = () => new Promise((resume) => detained.push(resume));

  const link = {
    offline: false,
    /** Each request takes the first of these names. */
    faults: [],
    /** A proxy answers 413 to a body above this. */
    mostBytes: Infinity,
    /** Asks for the smallest pages, so that a few rows need several. */
    smallPages: false,
    /** What the phone asked, as `{ path, body, timeout }`. */
    requests: [],
    onRequest() {},
    travelling: new Set(),
    /** Lets the oldest detained request or answer go on. Gives `false` when there was none. */
    deliver: () => detained.splice(0, 1).map((resume) => resume()).length > 0,
    transport,
  };

  function forward(config) {
    const trip = overHttp({ ...config, baseURL: urlOf(), proxy: false });

    link.travelling.add(trip);

    return trip.finally(() => link.travelling.delete(trip));
  }

  async function transport(config) {
    const { url: path, timeout } = config;
    const isSync = path === '/sync';
    let { data } = config;
    const body = data && readRequest(isSync ? gunzipSync(data) : data);

    link.requests.push({ path, body, timeout });
    link.onRequest({ path, body });

    if (link.offline) return fail('ERR_NETWORK', config);
    if (data?.byteLength > link.mostBytes) return answer(config, 413, 'Request Entity Too Large');

    if (isSync && body.pull && link.smallPages) {
      data = gzipSync(JSON.stringify({ ...body, pull: { ...body.pull, maxBytes: LEAST_LOAD_BYTES } }));
    }

    return FAULTS[link.faults.shift() ?? 'none']({ config, detain, send: () => forward({ ...config, data }) });
  }

  return link;
}
