import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '#src/errors/describe-error.js';
import { useWorkspace } from '#src/session/session-context.js';
import { reviewsNoticed } from '#src/store/checklists-slice.js';
import { toast } from '#src/toast/toast.js';

/** Gives a function that takes reviews, by id, off the coordinator's banner. They stay open in the review list. */
export function useNoticing() {
  const { t } = useTranslation();
  const { commit } = useWorkspace();

  return useCallback(
    (ids) => {
      try {
        commit(reviewsNoticed(ids));
      } catch (error) {
        toast(describeError(t, error), { tone: 'danger' });
      }
    },
    [commit, t],
  );
}
