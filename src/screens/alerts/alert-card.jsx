import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { IconDisc } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { selectSenderPost } from './alert-facts.js';
import { AlertMessage } from './alert-message.jsx';
import { ALERT_ICONS, describeSender } from './alert-words.js';
import { useStanding } from './use-standing.js';

const OPEN_TONES = { emergency: 'danger', suspend: 'danger', resume: 'success' };

export function AlertCard({ alert, now }) {
  const { format, t } = useWords();
  const navigation = useNavigation();
  const { icon, title, tone } = useStanding(alert);
  const post = useSelector((state) => selectSenderPost(state, alert));

  return (
    <Card
      footer={<StatusStrip icon={icon} label={title} tone={tone} />}
      onPress={() => navigation.navigate(ROUTES.alert, { alertId: alert.id })}
    >
      <Row gap={3}>
        <IconDisc name={ALERT_ICONS[alert.type]} tone={alert.endedAt ? 'neutral' : OPEN_TONES[alert.type]} />
        <Column grow>
          <Text variant="heading">{t(`alerts.kind.${alert.type}`)}</Text>
          <Caption>{describeSender(alert, post, t)}</Caption>
        </Column>
        <Caption>{format.when(alert.at, now)}</Caption>
      </Row>
      <AlertMessage alert={alert} numberOfLines={2} />
    </Card>
  );
}
