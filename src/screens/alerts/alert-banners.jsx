import { useNavigation, useRoute } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { useSelector } from 'react-redux';

import { Banner } from '#src/components/banner.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectAlerts } from '#src/store/alert-selectors.js';
import { selectAlertFailure } from '#src/store/live-slice.js';

import { selectUnsentWord } from './alert-facts.js';
import { ALERT_ICONS, describeGoing } from './alert-words.js';
import { useStanding } from './use-standing.js';

const isUnheard = ({ delivery }) => delivery !== 'delivered';

function OwnBanner({ alert, isBrief, onPress }) {
  const { t } = useWords();
  const { icon, title, tone } = useStanding(alert);

  const subject = t(`alerts.banner.own.${alert.type}`);
  const words = isBrief ? { title: dotted([subject, title]) } : { message: title, title: subject };

  return <Banner {...words} icon={icon} tone={tone} onPress={onPress} />;
}

function TeamBanner({ alert, onPress }) {
  const { t } = useWords();
  const isStuck = useSelector((state) => Boolean(selectAlertFailure(state) && selectUnsentWord(state, alert)));

  return (
    <Banner
      icon={ALERT_ICONS.emergency}
      message={isStuck ? t('alerts.unsent.answer') : (describeGoing(alert, t) ?? t('alerts.advice.nobodyGoing'))}
      title={dotted([t('alerts.type.emergency'), alert.senderName])}
      tone="danger"
      onPress={onPress}
    />
  );
}

/** At most two lines: how the user's own alert stands, and the team's open emergencies. */
export function AlertBanners() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { name } = useRoute();
  const alerts = useSelector((state) => selectAlerts(state));

  if (name === ROUTES.alert || name === ROUTES.alerts) return null;

  // A suspension has its red banner only once its row has come back, and the signal may not last that long.
  const open = alerts.filter(({ endedAt, receivedAt, type }) => !endedAt && (type === 'emergency' || !receivedAt));
  const own = open.find(isUnheard) ?? open.find(({ isOwn }) => isOwn);
  const isEditing = name === ROUTES.editor;
  // In the editor, someone else ending their alert would move the choices under a finger.
  const others = isEditing ? [] : open.filter((alert) => alert !== own && alert.receivedAt);
  const show = ({ id }) => navigation.navigate(ROUTES.alert, { alertId: id });

  return (
    <>
      {own ? <OwnBanner alert={own} isBrief={isEditing} onPress={() => show(own)} /> : null}
      {others.length === 1 ? <TeamBanner alert={others[0]} onPress={() => show(others[0])} /> : null}
      {others.length > 1 ? (
        <Banner
          icon={ALERT_ICONS.emergency}
          title={t('alerts.banner.several', { count: others.length })}
          tone="danger"
          onPress={() => navigation.navigate(ROUTES.alerts)}
        />
      ) : null}
    </>
  );
}
