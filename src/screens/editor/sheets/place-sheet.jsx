import { dotted } from '@staffetta/domain/records/describe';
import { MINUTE_MS } from '@staffetta/domain/time-units';
import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { TimeField } from '#src/components/time-field.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

import { useEditor, useFields } from '../editor-context.js';

const minuteOf = (instant) => Math.floor(Date.parse(instant) / MINUTE_MS);

function PlaceNotice({ place: { fix, missing } }) {
  const { format, t } = useWords();
  const { location } = useServices();

  if (fix) {
    const accuracy = fix.accuracyM != null && `±${format.distance(fix.accuracyM)}`;
    const message = dotted([format.coordinates(fix), accuracy]);

    return <Notice icon="map-marker-check-outline" message={message} title={t('editor.place.taken')} tone="success" />;
  }

  if (!missing) {
    return (
      <Notice icon="crosshairs-gps" message={t('editor.place.searchingHint')} title={t('editor.place.searching')} />
    );
  }

  const settings = { onPress: location.openSettings, title: t('editor.place.openSettings') };

  return (
    <Notice
      action={['denied', 'disabled'].includes(missing) ? settings : null}
      icon="map-marker-off-outline"
      message={`${t(`editor.place.cause.${missing}`)} ${t('editor.place.savesAnyway')}`}
      title={t('editor.place.missing')}
      tone="warning"
    />
  );
}

export function PlaceSheet({ onClose, place }) {
  const { t } = useWords();
  const { change, record } = useEditor();
  const [startedAt, closedAt] = useFields('startedAt', 'closedAt');
  const [refused, setRefused] = useState(null);

  const times = { closedAt, startedAt };

  function correct(name, at) {
    const next = { ...times, [name]: at };
    const endsFirst = minuteOf(next.closedAt) < minuteOf(next.startedAt);

    setRefused(endsFirst ? name : null);
    if (!endsFirst) change({ [name]: at });
  }

  const field = (name, props) => (
    <TimeField
      error={refused === name ? t('editor.place.endsFirst') : null}
      label={t(`record.field.${name}`)}
      value={times[name]}
      onChange={(at) => correct(name, at)}
      {...props}
    />
  );

  return (
    <Sheet
      footer={<Button title={t('common.done')} onPress={onClose} />}
      title={t('editor.place.title')}
      onClose={onClose}
    >
      {field('startedAt')}
      {field('closedAt', { openAt: startedAt, placeholder: t('editor.place.onClosing') })}
      {closedAt && record.mode !== 'amend' ? (
        <Button
          size="compact"
          title={t('editor.place.clearEnd')}
          variant="text"
          onPress={() => correct('closedAt', null)}
        />
      ) : null}
      <PlaceNotice place={place} />
    </Sheet>
  );
}
