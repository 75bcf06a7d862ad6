import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectRow } from '#src/store/view.js';

/** Where the record was opened: `{ searching }`, `{ fix }`, or `{ missing }` with its cause, if that is still known. */
export function usePlace(record) {
  const [outcome, setOutcome] = useState(record.located ? { searching: true } : { missing: 'unknown' });
  const fix = useSelector((state) => {
    const { accuracyM, lat, locationMissing, lon } = selectRow(state, 'intervention', record.id) ?? record.place;

    return locationMissing ? null : { accuracyM, lat, lon };
  }, shallowEqual);

  useEffect(() => {
    record.located?.then(setOutcome);
  }, [record]);

  return fix ? { fix } : outcome;
}

/** The header's few words: "posizione ±6 m". */
export function describePlace({ fix, missing }, { format, t }) {
  if (missing) return t(`editor.place.short.${missing}`);
  if (!fix) return t('editor.place.short.searching');
  if (fix.accuracyM == null) return t('editor.place.short.taken');

  return t('editor.place.short.fix', { accuracy: format.distance(fix.accuracyM) });
}
