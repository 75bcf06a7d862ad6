import { useEffect } from 'react';
import { View } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useSharedState } from '#src/hooks/shared-state.js';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useServices } from '#src/services/services-context.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';
import { toneIcons } from '#src/theme/tone-icons.js';

import { currentToast, dismissToast, toastClearance } from './toast.js';

const BRIEF_MS = 3000;
const LONG_MS = 7000;

export function ToastOutlet() {
  const { clock } = useServices();
  const styles = useStyles();
  const toast = useSharedState(currentToast);
  const clearance = useSharedState(toastClearance);

  useAnnouncement(toast?.message);
  useEffect(() => dismissToast, []);
  useEffect(() => {
    if (toast) return clock.after(toast.action || toast.tone !== 'success' ? LONG_MS : BRIEF_MS, dismissToast);
  }, [clock, toast]);

  if (!toast) return null;

  const { action, message, tone } = toast;
  const isFailure = tone === 'danger';
  const ink = isFailure ? 'onFill' : 'page';

  function act() {
    dismissToast();
    action.onPress();
  }

  return (
    <View
      role={isFailure ? 'alert' : 'status'}
      style={[
        styles.toast,
        isFailure && styles.failure,
        !action && styles.untouchable,
        { bottom: clearance + space(2) },
      ]}
    >
      <Icon name={toneIcons[tone]} size={22} tone={ink} />
      <Text grow style={styles.message} tone={ink} variant="label" weight="semibold">
        {message}
      </Text>
      {action ? (
        <Touchable style={styles.action} onPress={act}>
          <Text style={styles.actionTitle} tone={ink} variant="label">
            {action.title}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    alignItems: 'center',
    backgroundColor: colors.text,
    borderRadius: radius.card,
    flexDirection: 'row',
    gap: space(2.5),
    left: space(4),
    minHeight: size.target,
    paddingHorizontal: space(3.5),
    position: 'absolute',
    right: space(4),
  },
  failure: { backgroundColor: colors.dangerFill },
  // With nothing to press, it must not swallow a tap meant for the control beneath it.
  untouchable: { pointerEvents: 'none' },
  message: { paddingVertical: space(3) },
  action: { justifyContent: 'center', minHeight: size.target, minWidth: size.target },
  actionTitle: { textDecorationLine: 'underline' },
}));
