import { NavigationContainerRefContext } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { use, useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { TopLayer } from '#src/components/frame/top-layer.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectOtherEventName } from '#src/store/view.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

import { AlertDetails } from './alert-details.jsx';
import { AlertMessage } from './alert-message.jsx';
import { ALERT_ICONS, describeGoing } from './alert-words.js';
import { FactLine } from './fact-line.jsx';
import { useAlertActions } from './use-alert-actions.js';
import { useWayToMap } from './use-way-to-map.js';

// Long enough for someone who is tapping through a form to notice, and stop.
const REACTION_MS = 1000;
const DISC = 88;
const LINE = { large: true, tone: 'onFill' };

function Answers({ alert, onDone, waiting }) {
  const { t } = useWords();
  const { answer } = useAlertActions(alert);
  const openMap = useWayToMap(alert);
  const navigation = use(NavigationContainerRefContext);

  const isIdle = () => waiting === 0 && navigation.isReady() && navigation.getCurrentRoute().name === ROUTES.home;

  function reply(word, next) {
    answer(word);
    onDone();
    next?.();
  }

  if (alert.type !== 'emergency') {
    const variant = alert.type === 'resume' ? 'onSuccess' : 'onAlert';

    return <Button size="hero" title={t('alerts.answer.seen')} variant={variant} onPress={() => reply('seen')} />;
  }

  return (
    <>
      <Button
        size="hero"
        title={t('alerts.answer.going')}
        variant="onAlert"
        onPress={() => reply('going', isIdle() ? openMap : null)}
      />
      <Row align="stretch" gap={2}>
        {openMap ? (
          <Button grow title={t('map.title')} variant="onAlertOutline" onPress={() => reply('seen', openMap)} />
        ) : null}
        <Button grow title={t('alerts.answer.seen')} variant="onAlertOutline" onPress={() => reply('seen')} />
      </Row>
    </>
  );
}

export function IncomingAlert({ alert, onDone, waiting }) {
  const { t } = useWords();
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const eventName = useSelector((state) => selectOtherEventName(state, alert));

  const title = t(`alerts.type.${alert.type}`);
  const fill = alert.type === 'resume' ? 'successFill' : 'dangerFill';

  useAnnouncement(dotted([title, alert.senderName]));
  useEffect(() => void Keyboard.dismiss(), []);

  return (
    <TopLayer label={title}>
      <View
        style={[styles.screen, { backgroundColor: colors[fill], paddingBottom: insets.bottom, paddingTop: insets.top }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={[styles.column, styles.words]}>
          <View style={styles.headroom} />
          <Row align="flex-start" gap={3} justify="space-between">
            <View style={styles.disc}>
              <Icon name={ALERT_ICONS[alert.type]} size={52} tone={fill} />
            </View>
            {waiting > 0 ? (
              <Text style={styles.waiting} tone="onFill" variant="label">
                {t('alerts.waiting', { count: waiting })}
              </Text>
            ) : null}
          </Row>
          <Text maxFontSizeMultiplier={maxFontScale.display} role="heading" tone="onFill" variant="display">
            {title}
          </Text>
          <AlertMessage alert={alert} tone="onFill" variant="headline" weight="semibold" />
          <Column gap={3.5} style={styles.facts}>
            <FactLine {...LINE} icon="flag-variant" text={eventName} />
            <AlertDetails {...LINE} alert={alert} />
            <FactLine {...LINE} icon="run-fast" text={describeGoing(alert, t)} />
          </Column>
        </ScrollView>
        <Column gap={3} style={[styles.column, styles.answers]}>
          <Answers alert={alert} waiting={waiting} onDone={onDone} />
        </Column>
        <TapShield ms={REACTION_MS} />
      </View>
    </TopLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1 },
  column: { alignSelf: 'center', maxWidth: size.column, paddingHorizontal: space(6), width: '100%' },
  words: { flexGrow: 1, gap: space(3.5), paddingBottom: space(3) },
  headroom: { flexGrow: 1, maxHeight: space(12) },
  disc: {
    alignItems: 'center',
    backgroundColor: colors.onFill,
    borderRadius: DISC / 2,
    height: DISC,
    justifyContent: 'center',
    width: DISC,
  },
  waiting: {
    borderColor: colors.onFill,
    borderRadius: radius.badge,
    borderWidth: 1,
    paddingHorizontal: space(2.5),
    paddingVertical: space(1.5),
  },
  facts: { marginTop: space(2.5) },
  answers: { paddingBottom: space(5), paddingTop: space(2) },
}));
