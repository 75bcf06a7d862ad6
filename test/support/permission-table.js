import { readdirSync } from 'node:fs';

/**
 * Each file in permissions/ exports `routes`, `operations` or both. A row has `allowed`, the callers who succeed, and
 * `prepare(scene, caller)`, which runs before each try. For a route it gives `{ params, query, body }`; for an
 * operation, the payload's fields. Everyone else must get 403, or the row's `refusal`; signed out, 401.
 */
const folder = new URL('../server/permissions/', import.meta.url);
const areas = await Promise.all(readdirSync(folder).map((file) => import(new URL(file, folder))));

export const routes = Object.assign({}, ...areas.map((area) => area.routes));
export const operations = Object.assign({}, ...areas.map((area) => area.operations));

export function callRoute(caller, route, { params, query, body } = {}) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/[{}]/g, '').replace(/[:*](\w+)/g, (_, name) => params[name]);

  return caller.send(method, `${path}?${new URLSearchParams(query)}`, body);
}
