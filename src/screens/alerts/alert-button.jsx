import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';

import { Divider } from '#src/components/divider.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectEvent } from '#src/store/view.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { size, space } from '#src/theme/metrics.js';

import { ALERT_ICONS } from './alert-words.js';
import { RaiseSheet } from './raise-sheet.jsx';
import { selectSuspensionStep, SuspensionButton } from './suspension-button.jsx';

// On a narrower phone, icon and label together would cut the event's name short.
const ROOMY_WIDTH = 385;

function SuspensionOffer({ onPress }) {
  const step = useSelector(selectSuspensionStep);

  if (!step) return null;

  return (
    <>
      <Divider />
      <SuspensionButton
        size="compact"
        step={step}
        variant={step === 'resume' ? 'text' : 'dangerText'}
        onPress={onPress}
      />
    </>
  );
}

/** In every header of an event, and labelled on its home. */
export function AlertButton() {
  const { t } = useWords();
  const styles = useStyles();
  const isLabelled = useRoute().name === ROUTES.home;
  const isRoomy = useWindowDimensions().width >= ROOMY_WIDTH;
  const hasEvent = useSelector((state) => Boolean(selectEvent(state)));
  const [type, setType] = useState(null);

  if (!hasEvent) return null;

  function open() {
    Keyboard.dismiss();
    setType('emergency');
  }

  return (
    <>
      <Touchable aria-label={t('alerts.button')} style={[styles.button, isLabelled && styles.labelled]} onPress={open}>
        {isRoomy || !isLabelled ? <Icon name={ALERT_ICONS.emergency} size={22} tone="onFill" /> : null}
        {isLabelled ? (
          <Text maxFontSizeMultiplier={1.1} tone="onFill" variant="label">
            {t('alerts.button')}
          </Text>
        ) : null}
      </Touchable>
      {type ? (
        <RaiseSheet key={type} type={type} onClose={() => setType(null)}>
          {type === 'emergency' ? <SuspensionOffer onPress={setType} /> : null}
        </RaiseSheet>
      ) : null}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    backgroundColor: colors.dangerFill,
    borderColor: colors.onFillMuted,
    borderRadius: size.target / 2,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space(1),
    height: size.target,
    justifyContent: 'center',
    minWidth: size.target,
  },
  labelled: { paddingLeft: space(2.5), paddingRight: space(3) },
}));
