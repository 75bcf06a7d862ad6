import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback proxy to a scratch database, so that a test can take PostgreSQL away from one server alone. */
export async function openDatabaseLink(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const clients = [];
  let isUp = true;

  const proxy = createServer((client) => {
    if (!isUp) return client.destroy();

    clients.push(client);
    pipeline(client, connect(port, host), client, () => {});
  });

  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isUp = false;
    for (const client of clients.splice(0)) client.destroy();
  }

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    cut,
    mend: () => (isUp = true),

    /** As in a failover: the open connections go dead without a word, and new ones work. */
    strand: () => clients.forEach((client) => client.unpipe()),

    close() {
      cut();
      proxy.close();
    },
  };
}
