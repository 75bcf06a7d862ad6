import { useEffect, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { selectRow } from '#src/store/view.js';

/** Where the record was opened: `{ searching }`, `{ fix }`, or `{ missing }` with its cause, if that is still known. */
export function usePlace(record) {
  const [outcome, setOutcome] = useState(record.located ? { searching: true } : { missing: 'unknown' });
  // The fix of a reopened draft may still be on its way, from the editor that began it.
  const fix = useSelector((state) => {
    if (record.isNew) return null;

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
