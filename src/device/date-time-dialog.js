import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { useWords } from '#src/i18n/use-words.js';

/**
 * Android's own dialog, opened once. The library's component opens it again whenever a handler changes, which puts the
 * hands back each time the screen behind redraws.
 */
export function DateTimeDialog({ mode, onCancel, onPick, value }) {
  const { t } = useWords();

  const pick = useEffectEvent((date) => onPick(date));
  const cancel = useEffectEvent(() => onCancel());

  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      negativeButton: { label: t('common.cancel') },
      positiveButton: { label: t('common.ok') },
      onDismiss: () => cancel(),
      onError: () => cancel(),
      onValueChange: (_event, date) => pick(date),
    }),
  );

  useEffect(() => {
    open();

    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
