import { StyleSheet } from 'react-native';

import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { radius, space } from '#src/theme/metrics.js';
import { toneIcons } from '#src/theme/tone-icons.js';
import { useColors } from '#src/theme/use-colors.js';

import { Button } from './button.jsx';
import { Icon } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { Text } from './text.jsx';

export function Notice({ action, children, icon, message, title, tone = 'primary' }) {
  const colors = useColors();
  const isAlert = tone === 'danger';

  useAnnouncement(isAlert ? (title ?? message) : null);

  return (
    <Row
      gap={3}
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? toneIcons[tone]} tone={tone} />
      <Column grow>
        {title ? (
          <Text tone={tone} variant="heading">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text tone={title ? tone : 'text'} variant={title ? 'caption' : 'label'} weight="regular">
            {message}
          </Text>
        ) : null}
        {children}
        {action ? <Button size="compact" style={styles.action} variant="text" {...action} /> : null}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.card, paddingHorizontal: space(3.5), paddingVertical: space(3) },
  action: { alignSelf: 'flex-start', marginBottom: -space(3), marginLeft: -space(1), marginTop: -space(1) },
});
