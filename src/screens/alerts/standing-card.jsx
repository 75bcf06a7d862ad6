import { isHeeded, needsRadio } from '@staffetta/domain/alerts/standing';
import { shallowEqual, useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Summary } from '#src/components/summary.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';
import { selectEvent, selectRow } from '#src/store/view.js';
import { useColors } from '#src/theme/use-colors.js';

import { selectSenderPost } from './alert-facts.js';
import { composeSms } from './alert-words.js';
import { DialButton } from './dial-button.jsx';
import { selectHasSilentPost } from './roll-call.jsx';
import { useStanding } from './use-standing.js';

const NO_BREAK_SPACE = '\u00A0';

function describeAdvice(alert, { enderName, hasSilentPost, standing }, { format, t }) {
  if (standing === 'refused') return describeError(t, alert.error);
  if (standing === 'ended')
    return t('alerts.advice.ended', { name: enderName ?? t('alerts.someone'), time: format.time(alert.endedAt) });
  if (standing !== 'answered') return alert.isOwn && t(`alerts.advice.${standing}`);
  if (alert.type === 'emergency') return !isHeeded(alert) && t('alerts.advice.nobodyGoing');

  return alert.isOwn && t(hasSilentPost ? 'alerts.advice.radioThem' : 'alerts.advice.allKnow');
}

/** Who has heard an alert, and for its sender the other ways to be heard when nobody has. */
export function StandingCard({ alert }) {
  const words = useWords();
  const colors = useColors();
  const { icon, standing, title, tone } = useStanding(alert);
  const event = useSelector(selectEvent, shallowEqual);
  const post = useSelector((state) => selectSenderPost(state, alert));
  const hasSilentPost = useSelector((state) => selectHasSilentPost(state, alert));
  const enderName = useSelector((state) => selectRow(state, 'person', alert.endedBy)?.fullName);

  const isUnheard = alert.isOwn && needsRadio(standing);
  const number = event?.emergencyPhone;

  useAnnouncement(title);

  return (
    <Card gap={3} style={isUnheard ? { borderColor: colors.danger } : null}>
      <Summary
        icon={icon}
        message={describeAdvice(alert, { enderName, hasSilentPost, standing }, words)}
        title={title}
        tone={tone}
      />
      {isUnheard && number ? (
        <DialButton
          icon="message-text"
          note={words.t('alerts.fallback.smsTo', { number: number.replaceAll(' ', NO_BREAK_SPACE) })}
          title={words.t('alerts.fallback.sms')}
          variant="danger"
          onDial={(dialler) => dialler.text(number, composeSms(alert, { eventName: event.name, post }, words))}
        />
      ) : null}
    </Card>
  );
}
