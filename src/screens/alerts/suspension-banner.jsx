import { useNavigation, useRoute } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { shallowEqual, useSelector } from 'react-redux';

import { Banner } from '#src/components/banner.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectEvent, selectEvents } from '#src/store/view.js';

import { ALERT_ICONS } from './alert-words.js';

function RedBanner({ event, ...banner }) {
  const { format, t } = useWords();
  const now = usePhoneNow();

  const time = format.when(event.suspendedAt, now);
  const title =
    time === format.time(event.suspendedAt)
      ? t('alerts.banner.suspended', { time })
      : dotted([t('alerts.type.suspend'), time]);

  return <Banner urgent icon={ALERT_ICONS.suspend} title={title} {...banner} />;
}

/** Home gives the reason room. Elsewhere it is one target high, so that a form keeps its choices in view. */
export function SuspensionBanner() {
  const navigation = useNavigation();
  const { name, params } = useRoute();
  const event = useSelector(selectEvent, shallowEqual);

  if (!event?.suspensionId) return null;

  const alertId = event.suspensionId;
  const open = params?.alertId === alertId ? undefined : () => navigation.navigate(ROUTES.alert, { alertId });

  return <RedBanner compact={name !== ROUTES.home} event={event} message={event.suspendReason} onPress={open} />;
}

/** Outside an event, names each of the user's that stands suspended. A race that was called off and closed is over. */
export function SuspendedEventBanners() {
  const events = useSelector(selectEvents, shallowEqual);

  return events
    .filter((event) => event.suspensionId && !isEventClosed(event))
    .map((event) => (
      <RedBanner key={event.id} compact event={event} message={dotted([event.name, event.suspendReason])} />
    ));
}
