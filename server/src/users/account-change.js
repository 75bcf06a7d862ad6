import { decideAccountChange } from '@staffetta/domain/accounts/account-changes';

import { ApiError } from '#server/http/api-error.js';

import { lockUserAndAdmins } from './queries.js';

export function requireAccount(user) {
  if (!user || user.status === 'erased') throw new ApiError(404, 'not_found');

  return user;
}

/** Locks the account and gives its standing after the change, or throws the refusal. */
export async function checkAccountChange(db, userId, change) {
  const { user, activeAdmins } = await lockUserAndAdmins(db, userId);
  const { standing, refusal } = decideAccountChange(requireAccount(user), change, activeAdmins);

  if (refusal) throw new ApiError(409, refusal);

  return standing;
}
