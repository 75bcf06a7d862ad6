import { useConfirmedRequest } from '#src/confirm/use-confirmed-request.js';
import { useActOnAccountMutation } from '#src/store/api/admin-api.js';

/** Gives `run(verb, { danger, data })` for what an admin does to `user` after a plain yes. */
export function useAccountVerb({ id, fullName }) {
  const ask = useConfirmedRequest();
  const [act] = useActOnAccountMutation();

  return (verb, { data, ...options } = {}) =>
    ask(`admin.verbs.${verb}`, { name: fullName, ...options }, () => act({ id, verb, data }));
}
