export const STANDINGS = {
  approved: { icon: 'account-check-outline', tone: 'success' },
  pending: { icon: 'account-clock-outline', tone: 'warning' },
  suspended: { icon: 'account-lock-outline', tone: 'danger' },
  rejected: { icon: 'account-cancel-outline', tone: 'neutral' },
};

/** Whoever has waited longest comes first. */
export const applicantsAmong = (users) =>
  users.filter(({ status }) => status === 'pending').sort((a, b) => a.createdAt.localeCompare(b.createdAt));
