import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@staffetta/domain/limits';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { FormText } from '#src/forms/form-fields.jsx';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectEventId } from '#src/store/account-slice.js';
import { selectAlert } from '#src/store/alert-selectors.js';
import { selectEvent } from '#src/store/view.js';

import { ALERT_ICONS } from './alert-words.js';
import { EmergencyCall } from './dial-button.jsx';
import { FactLine } from './fact-line.jsx';
import { QuickMessages } from './quick-messages.jsx';
import { useOwnFix } from './use-own-fix.js';

const iso = (ms) => new Date(ms).toISOString();

function FixLine({ fix }) {
  const { format, t } = useWords();
  const now = usePhoneNow();

  if (!fix) return <FactLine icon="map-marker-off" text={t('alerts.fix.none')} tone="warning" />;
  if (fix.isOld)
    return (
      <FactLine icon="map-marker-alert" text={t('alerts.fix.old', { ago: format.ago(fix.at, now) })} tone="warning" />
    );

  return <FactLine icon="map-marker" text={t('alerts.fix.fresh', { accuracy: format.distance(fix.accuracyM) })} />;
}

/** The confirmation of an emergency, a suspension or a resume. Sending leads to the page that says who has heard. */
export function RaiseSheet({ cancelLabel, children, initialMessage = '', onClose, title, type }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { newId, services, store, submit } = useWorkspace();
  const { clearErrors, control, formState, getValues, setError } = useForm({
    defaultValues: { message: initialMessage },
  });
  const fix = useOwnFix(type === 'emergency');
  const [failure, setFailure] = useState(null);
  // Fixed as the sheet opens: two presses make one alert, and a resume never lifts a suspension that came since.
  const [known] = useState(() => ({
    id: newId(),
    eventId: selectEventId(store.getState()),
    suspensionId: type === 'resume' ? selectEvent(store.getState())?.suspensionId : undefined,
  }));

  const isEmergency = type === 'emergency';

  function send() {
    if (selectAlert(store.getState(), known.id)) return;

    const place = fix && { lat: fix.lat, lon: fix.lon, accuracyM: fix.accuracyM, fixAt: iso(fix.at) };

    try {
      submit('alert', 'create', { ...known, ...place, ...getValues(), type, at: iso(services.clock.now()) });
    } catch (error) {
      const issue = error.issues?.find(({ path }) => path === 'message');

      return issue ? setError('message', { message: issue.code }, { shouldFocus: true }) : setFailure(error);
    }

    Keyboard.dismiss();
    onClose();
    navigation.navigate(ROUTES.alert, { alertId: known.id });
  }

  const footer = (
    <>
      {failure ? (
        <Notice message={describeError(t, failure)} title={t('alerts.standing.undelivered')} tone="danger" />
      ) : null}
      <Row align="stretch" gap={2.5}>
        <Button title={cancelLabel ?? t('common.cancel')} variant="outline" onPress={onClose} />
        <Button
          grow
          icon={ALERT_ICONS[type]}
          title={t(`alerts.raise.${type}.send`)}
          variant={type === 'resume' ? 'primary' : 'danger'}
          onPress={send}
        />
      </Row>
    </>
  );

  return (
    <Sheet
      dirty={formState.isDirty}
      footer={footer}
      subtitle={t(`alerts.raise.${type}.hint`)}
      title={title ?? t(`alerts.raise.${type}.title`)}
      onClose={onClose}
    >
      {isEmergency ? <QuickMessages control={control} /> : null}
      <FormText
        control={control}
        label={t(`alerts.raise.${type}.field`)}
        maxLength={LIMITS.shortText}
        messages={{ required: t('alerts.reasonRequired') }}
        multiline={!isEmergency}
        name="message"
        placeholder={t(`alerts.raise.${type}.placeholder`)}
        onChangeText={() => clearErrors()}
      />
      {isEmergency ? <FixLine fix={fix} /> : null}
      {isEmergency ? <EmergencyCall /> : null}
      {children}
    </Sheet>
  );
}
