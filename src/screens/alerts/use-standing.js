import { standingOf } from '@staffetta/domain/alerts/standing';
import { useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { useServerNow } from '#src/realtime/use-server-now.js';
import { selectAlertFailure } from '#src/store/live-slice.js';

import { selectTeamSize } from './alert-facts.js';
import { describeStanding } from './alert-words.js';

/** An alert's `standing` and `teamSize`, with the `icon`, `title` and `tone` that show it. */
export function useStanding(alert) {
  const { t } = useWords();
  const now = useServerNow(alert.endedAt || alert.answers.length > 0 ? undefined : 3000);
  const hasFailed = Boolean(useSelector(selectAlertFailure));
  const teamSize = useSelector((state) => selectTeamSize(state, alert));

  const standing = standingOf(alert, { hasFailed, hasTeam: teamSize > 0, now });

  return { standing, teamSize, ...describeStanding(alert, { standing, teamSize }, t) };
}
