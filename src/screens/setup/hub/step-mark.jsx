import { View } from 'react-native';

import { Badge } from '#src/components/badge.jsx';
import { Icon } from '#src/components/icon.jsx';
import { useWords } from '#src/i18n/use-words.js';

export function StepMark({ state }) {
  const { t } = useWords();

  const label = t(`setup.state.${state}`);

  if (state !== 'done') return <Badge label={label} tone={state === 'missing' ? 'warning' : 'neutral'} />;

  return (
    <View accessible aria-label={label} role="img">
      <Icon name="check-circle" tone="success" />
    </View>
  );
}
