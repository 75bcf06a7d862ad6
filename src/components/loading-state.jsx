import { ActivityIndicator, StyleSheet } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { useColors } from '#src/theme/use-colors.js';

import { Column } from './layout/column.jsx';
import { Text } from './text.jsx';

export function LoadingState({ message }) {
  const { t } = useWords();
  const colors = useColors();

  return (
    <Column align="center" gap={3} justify="center" padding={6} role="status" style={styles.state}>
      <ActivityIndicator aria-hidden color={colors.primary} size="large" />
      <Text align="center" tone="secondary">
        {message ?? t('common.loading')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 } });
