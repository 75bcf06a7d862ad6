import { isLocated } from '@staffetta/domain/geo';
import { Fragment, useState } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Freshness, OnceDownloaded, selectIsCutOff } from '#src/components/records/pull-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useLasting } from '#src/hooks/use-lasting.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';
import { selectAlert } from '#src/store/alert-selectors.js';
import { selectAlertFailure } from '#src/store/live-slice.js';
import { selectEvent } from '#src/store/view.js';

import { AlertDetails } from './alert-details.jsx';
import { selectUnsentWord } from './alert-facts.js';
import { AlertMessage } from './alert-message.jsx';
import { EmergencyCall } from './dial-button.jsx';
import { RaiseSheet } from './raise-sheet.jsx';
import { RollCall } from './roll-call.jsx';
import { StandingCard } from './standing-card.jsx';
import { selectSuspensionStep, SuspensionButton } from './suspension-button.jsx';
import { useAlertActions } from './use-alert-actions.js';

const PATIENCE_MS = 3000;

function useFooter(alert, onResume) {
  const { t } = useWords();
  const { answer, end } = useAlertActions(alert);
  const isCoordinator = useSelector(selectIsCoordinator);
  const step = useSelector(selectSuspensionStep);

  const { delivery, endedAt, isOwn, ownAnswer, type } = alert;
  const isGoing = ownAnswer === 'going';

  if (endedAt) return null;
  if (delivery !== 'delivered') return <Button title={t('alerts.withdraw.action')} variant="outline" onPress={end} />;
  if (type === 'suspend' && step === 'resume') return <SuspensionButton step={step} onPress={onResume} />;
  if (type !== 'emergency') return null;

  return (
    <Row align="stretch" gap={2.5}>
      {isOwn || isCoordinator ? (
        <Button
          grow={isOwn}
          title={t(isOwn ? 'alerts.end.action' : 'alerts.end.short')}
          variant="outline"
          onPress={end}
        />
      ) : null}
      {isOwn ? null : (
        <Button
          grow
          title={t(isGoing ? 'alerts.answer.notGoing' : 'alerts.answer.going')}
          variant={isGoing ? 'outline' : 'primary'}
          onPress={() => answer(isGoing ? 'seen' : 'going')}
        />
      )}
      {/* The second half of a double tap would take the answer back. */}
      {isOwn ? null : <TapShield key={ownAnswer} />}
    </Row>
  );
}

function AlertPage({ alert, navigation }) {
  const { t } = useWords();
  const [isResuming, setIsResuming] = useState(false);
  const footer = useFooter(alert, () => setIsResuming(true));
  const eventName = useSelector((state) => selectEvent(state)?.name);
  const isCutOff = useSelector(selectIsCutOff);
  const hasFailed = useSelector(selectAlertFailure);
  const unsent = useSelector((state) => alert.delivery === 'delivered' && selectUnsentWord(state, alert));
  const isSlow = useLasting(Boolean(unsent), PATIENCE_MS);

  const isOpenEmergency = alert.type === 'emergency' && !alert.endedAt;

  return (
    <Screen footer={footer} subtitle={eventName} title={t(`alerts.kind.${alert.type}`)}>
      <StandingCard alert={alert} />
      {unsent && (hasFailed || isSlow) ? (
        <Notice icon="radio-handheld" message={t(`alerts.unsent.${unsent}`)} tone="danger" />
      ) : null}
      {isCutOff && alert.delivery === 'delivered' ? <Freshness /> : null}
      {isOpenEmergency ? (
        <Card>
          <EmergencyCall />
        </Card>
      ) : null}
      <Card gap={2.5}>
        <AlertMessage alert={alert} variant="title" />
        <AlertDetails alert={alert} />
        {isOpenEmergency || isLocated(alert) ? (
          <Button
            icon="map-outline"
            size="compact"
            title={t('alerts.showOnMap')}
            variant="tint"
            onPress={() => navigation.navigate(ROUTES.map, { alertId: alert.id })}
          />
        ) : null}
      </Card>
      <RollCall alert={alert} />
      {isResuming ? <RaiseSheet type="resume" onClose={() => setIsResuming(false)} /> : null}
    </Screen>
  );
}

export function AlertScreen({ navigation, route }) {
  const { t } = useWords();
  const alert = useSelector((state) => selectAlert(state, route.params.alertId));

  if (alert) {
    return (
      <Fragment key={alert.id}>
        <AlertPage alert={alert} navigation={navigation} />
        {/* "End alert" appears where "Send alert" was. */}
        <TapShield />
      </Fragment>
    );
  }

  return (
    <Screen title={t('alerts.button')}>
      <OnceDownloaded>
        <EmptyState
          action={{ onPress: () => navigation.goBack(), title: t('common.back') }}
          icon="alarm-light-off-outline"
          title={t('alerts.list.gone')}
        />
      </OnceDownloaded>
    </Screen>
  );
}
