import { StyleSheet } from 'react-native';

import { Button } from './button.jsx';
import { IconDisc } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Text } from './text.jsx';

export function EmptyState({ action, children, icon, message, title, tone, ...props }) {
  return (
    <Column align="center" gap={4} justify="center" padding={6} style={styles.state} {...props}>
      <IconDisc name={icon} size={72} tone={tone} />
      <Column gap={1.5} style={styles.words}>
        <Text align="center" role="heading" variant="title">
          {title}
        </Text>
        {message ? (
          <Text align="center" tone="secondary">
            {message}
          </Text>
        ) : null}
      </Column>
      {action ? <Button variant="tint" {...action} /> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ state: { flexGrow: 1 }, words: { maxWidth: 320, width: '100%' } });
