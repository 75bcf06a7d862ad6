import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { isConflict } from '@staffetta/domain/sync/verdicts';
import { shallowEqual, useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { useRowLookup } from '#src/components/records/use-row-lookup.js';
import { describeRefusal } from '#src/errors/describe-refusal.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectRefused } from '#src/store/outbox-selectors.js';
import { selectRows } from '#src/store/view.js';

const OUTCOME_TONES = { accepted: 'success', settled: 'success', superseded: 'neutral', dismissed: 'warning' };
const ICONS = { conflict: 'call-split', refused: 'cloud-alert-outline' };

/** The latest of each run of saves that met the same fate. */
const oneForEachFate = (entries) => [
  ...new Map(entries.map((entry) => [entry.error.code + entry.decision?.decidedAt, entry])).values(),
];

function RefusalNotice({ entry }) {
  const { t, format } = useWords();
  const now = usePhoneNow();
  const { nameOf } = useRowLookup();

  const { decision, error } = entry;
  const kind = isConflict(entry) ? 'conflict' : 'refused';
  const cause = kind === 'refused' && describeRefusal(t, error);
  const lines = (parts) => parts.filter(Boolean).join('\n');

  if (!decision) {
    return (
      <Notice
        icon={ICONS[kind]}
        message={lines([cause, t(`interventions.fate.pendingHint.${kind}`)])}
        title={t(`interventions.fate.pending.${kind}`)}
        tone="danger"
      />
    );
  }

  return (
    <Notice
      message={lines([
        cause && t('interventions.fate.cause', { cause }),
        decision.note && t('interventions.quoted', { text: decision.note }),
        dotted([nameOf(decision.decidedBy), format.when(decision.decidedAt, now)]),
      ])}
      title={t(`interventions.fate.decided.${decision.outcome}`)}
      tone={OUTCOME_TONES[decision.outcome]}
    />
  );
}

/** What became of this phone's refused saves of a record and, for a coordinator, what waits for their decision. */
export function RecordNotices({ recordId }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const refused = useSelector(selectRefused);
  const reviews = useSelector(
    (state) =>
      selectRows(state, 'review').filter(
        ({ entityId, kind, status }) => entityId === recordId && status === 'open' && kind in ICONS,
      ),
    shallowEqual,
  );

  // A coordinator's own open matter is already told by its review, which also leads to the decision.
  const own = refused.filter(
    ({ decision, item }) => item.payload.id === recordId && (decision || reviews.length === 0),
  );

  return (
    <>
      {reviews.map(({ id, kind }) => (
        <Notice
          key={id}
          action={{
            onPress: () => navigation.navigate(ROUTES.review, { reviewId: id }),
            title: t(`review.${kind}.open`),
          }}
          icon={ICONS[kind]}
          title={t(`interventions.fate.toReview.${kind}`)}
          tone="warning"
        />
      ))}
      {oneForEachFate(own).map((entry) => (
        <RefusalNotice key={entry.item.id} entry={entry} />
      ))}
    </>
  );
}
