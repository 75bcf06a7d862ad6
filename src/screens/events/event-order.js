const RANKS = { suspended: 0, active: 0, planned: 1, closed: 2 };

/** What is under way, then what comes next, then the past from its latest. */
export const byRelevance = (a, b) =>
  RANKS[a.status] - RANKS[b.status] || a.startAt.localeCompare(b.startAt) * (a.status === 'planned' ? 1 : -1);
