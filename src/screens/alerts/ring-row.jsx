import { dotted } from '@staffetta/domain/records/describe';
import { isEventClosed } from '@staffetta/domain/setup/event-phase';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useSharedState } from '#src/hooks/shared-state.js';
import { useLasting } from '#src/hooks/use-lasting.js';
import { useWords } from '#src/i18n/use-words.js';
import { usePager } from '#src/pager/pager-context.js';
import { useDuty } from '#src/pager/use-duty.js';
import { useServices } from '#src/services/services-context.js';
import { selectIsLive } from '#src/store/live-slice.js';
import { selectIsOnShift } from '#src/store/shift-selectors.js';
import { selectEvent } from '#src/store/view.js';

import { FactLine } from './fact-line.jsx';
import { OnCallButton } from './on-call-button.jsx';

// A socket that drops on a working link is back well within this.
const RECONNECTING_MS = 10_000;

const LOOKS = {
  ready: { icon: 'bell-ring-outline', tone: 'success' },
  offDuty: { icon: 'bell-sleep-outline', tone: 'warning' },
  lapsed: { icon: 'bell-sleep-outline', tone: 'warning' },
  closed: { icon: 'bell-sleep-outline', tone: 'neutral' },
  muted: { icon: 'bell-off-outline', tone: 'danger' },
  maySleep: { icon: 'bell-alert-outline', tone: 'danger' },
  cutOff: { icon: 'radio-handheld', tone: 'warning' },
};

const ABOUT = {
  onDuty: 'cellphone-sound',
  onCall: 'account-clock-outline',
  deaf: 'cellphone-off',
  volume: 'volume-high',
};

function useRingState(duty, isClosed) {
  const { isMuted, maySleep } = useSharedState(usePager().obstacles);
  const isLive = useSelector(selectIsLive);
  const isCutOff = useSelector(selectIsCutOff);
  const isOnShift = useSelector((state) => selectIsOnShift(state));
  const staysDown = useLasting(!isLive, RECONNECTING_MS);

  if (isMuted) return 'muted';
  if (staysDown || (isCutOff && !isLive)) return 'cutOff';
  if (!duty && isClosed) return 'closed';
  if (!duty) return isOnShift ? 'lapsed' : 'offDuty';

  return maySleep ? 'maySleep' : 'ready';
}

/** Says whether this phone will ring for an alert, and leads to whatever would make it. */
export function RingRow() {
  const { t } = useWords();
  const pager = usePager();
  const { location, notifications } = useServices();
  const duty = useDuty();
  const isClosed = useSelector((state) => isEventClosed(selectEvent(state)));
  const state = useRingState(duty, isClosed);
  const [isOpen, setIsOpen] = useState(false);

  const title = t(`alerts.pocket.state.${state}.title`);
  const detail = dotted([duty === 'call' && t('alerts.pocket.onCall'), t(`alerts.pocket.state.${state}.detail`)]);
  // The home still says "On shift", so the sheet owes the reason why the phone stood down.
  const explanation = state === 'lapsed' ? t('alerts.pocket.lapsed') : detail;
  const forbidden = { muted: notifications, maySleep: location }[state];
  const allow = forbidden && {
    onPress: () => forbidden.openSettings().then(pager.checkObstacles),
    title: t(`alerts.pocket.allow.${state}`),
  };

  return (
    <>
      <ListGroup>
        <ListRow {...LOOKS[state]} subtitle={detail} title={title} onPress={() => setIsOpen(true)} />
      </ListGroup>
      <Sheet
        footer={duty === 'call' || (!duty && !isClosed) ? <OnCallButton variant="primary" /> : null}
        title={t('alerts.pocket.title')}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Notice {...LOOKS[state]} action={allow} message={explanation} title={title} />
        {Object.entries(ABOUT).map(([key, icon]) => (
          <FactLine key={key} icon={icon} text={t(`alerts.pocket.about.${key}`)} />
        ))}
      </Sheet>
    </>
  );
}
