import { shownStatusOf } from '@staffetta/domain/setup/event-phase';

const RANKS = { suspended: 0, active: 0, planned: 1, closed: 2 };

/** What is under way, then what comes next, then the past from its latest. */
export const byRelevance = (a, b) =>
  RANKS[shownStatusOf(a)] - RANKS[shownStatusOf(b)] ||
  a.startAt.localeCompare(b.startAt) * (a.status === 'planned' ? 1 : -1);
