import { isLocated } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { useWords } from '#src/i18n/use-words.js';
import { useServerNow } from '#src/realtime/use-server-now.js';

import { selectSenderPost } from './alert-facts.js';
import { describePlace, describeSender } from './alert-words.js';
import { FactLine } from './fact-line.jsx';
import { useOwnFix } from './use-own-fix.js';

/** Who, where and when. The `large` kind gives coordinates only when it has no better way to say where. */
export function AlertDetails({ alert, ...line }) {
  const { format, t } = useWords();
  const now = useServerNow(5000);
  const post = useSelector((state) => selectSenderPost(state, alert));
  const needsHelp = alert.type === 'emergency' && !alert.isOwn && !alert.endedAt;
  const fix = useOwnFix(needsHelp && isLocated(alert));

  const place = needsHelp && describePlace(alert, fix?.isOld ? null : fix, { format, now, t });
  const coordinates = isLocated(alert) && !(line.large && place) && format.coordinates(alert);
  const lacksPlace = alert.type === 'emergency' && !needsHelp && !isLocated(alert);

  return (
    <>
      <FactLine {...line} icon="account" text={describeSender(alert, post, t)} />
      <FactLine {...line} icon="map-marker" text={place} />
      <FactLine {...line} icon="crosshairs-gps" text={lacksPlace ? t('alerts.place.unsent') : coordinates} />
      <FactLine {...line} icon="clock-outline" text={dotted([format.when(alert.at, now), format.ago(alert.at, now)])} />
    </>
  );
}
