import { setTimeout } from 'node:timers/promises';

import { createPool } from '#server/database/pool.js';

import { CHANNEL } from './queries.js';

const RETRY_MS = 500;
const PROBE_MS = 5000;

/**
 * This process's own connection for notices, made again whenever it is lost. The hub also reads through it, so that an
 * alert never waits for the pool. `onRestored` runs after each gap, since notices sent meanwhile are gone.
 */
export function openNoticeLine({ settings, log }, { onNotice, onRestored }) {
  const pool = createPool(settings.databaseUrl, log, { application_name: 'staffetta notices' });
  let isOpen = true;
  let interrupt = () => {};
  let connecting;

  function pause(ms) {
    return new Promise((resume) => {
      interrupt = resume;
      setTimeout(ms, null, { ref: false }).then(resume);
    });
  }

  // Repeating LISTEN is harmless, and finds a connection that died without a word.
  const listen = (client) => client.query({ text: `LISTEN ${CHANNEL}`, query_timeout: PROBE_MS });

  async function hold(afterGap) {
    let client;

    connecting = pool.connect().then(async (connected) => {
      client = connected.on('notification', ({ payload }) => onNotice(payload)).once('error', () => interrupt());
      await listen(client);

      return client;
    });

    try {
      await connecting;
      if (afterGap) onRestored();

      while (isOpen) {
        await pause(PROBE_MS);
        if (isOpen) await listen(client);
      }
    } finally {
      client?.release(true);
    }
  }

  async function run() {
    for (let afterGap = false; isOpen; afterGap = true) {
      await hold(afterGap).catch((err) => log.warn({ err }, 'Not listening to the other processes'));
      if (isOpen) await pause(RETRY_MS);
    }

    await pool.end();
  }

  run();

  return {
    query: async (text, values) => (await connecting).query({ text, values, query_timeout: PROBE_MS }),

    close() {
      isOpen = false;
      interrupt();
    },
  };
}
