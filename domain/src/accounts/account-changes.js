const CHANGES = {
  approve: { from: ['pending', 'rejected'], to: 'approved' },
  reject: { from: ['pending'], to: 'rejected' },
  suspend: { from: ['approved'], to: 'suspended' },
  restore: { from: ['suspended'], to: 'approved' },
  changeRole: { from: ['approved', 'suspended'] },
  erase: { from: ['pending', 'approved', 'rejected', 'suspended'], to: 'erased' },
};

/** What an admin can do to an account in this status. */
export const changesOpenTo = (status) => Object.keys(CHANGES).filter((change) => CHANGES[change].from.includes(status));

const isActiveAdmin = ({ role, status }) => role === 'admin' && status === 'approved';

/**
 * Gives `{ standing: { status, role, rejectReason } }`, or `{ refusal }` with a code. A change that is already in force
 * succeeds, so that an admin whose answer was lost can press the button again.
 */
export function decideAccountChange(user, { change, role = user.role, reason }, activeAdmins) {
  const { from, to: status = user.status } = CHANGES[change];
  const standing = { status, role, rejectReason: status === 'rejected' ? reason : null };
  const isInForce = status === user.status && role === user.role;

  if (!isInForce && !from.includes(user.status)) return { refusal: 'wrong_status' };
  if (isActiveAdmin(user) && !isActiveAdmin(standing) && activeAdmins <= 1) return { refusal: 'last_admin' };

  return { standing };
}

/** Why someone who gave the right password still cannot come in, or null. */
export function signInRefusal({ status, rejectReason, fullName, profession, licenceNo }) {
  if (status === 'approved') return null;
  if (status !== 'rejected') return { code: `account_${status}` };

  return { code: 'account_rejected', reason: rejectReason, application: { fullName, profession, licenceNo } };
}
