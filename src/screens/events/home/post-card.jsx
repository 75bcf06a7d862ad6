import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { shallowEqual, useSelector } from 'react-redux';

import { Badge } from '#src/components/badge.jsx';
import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { StatusStrip } from '#src/components/status-strip.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { describeVehicleType } from '#src/screens/setup/vehicles/vehicle-kinds.js';
import { describeShift } from '#src/screens/shifts/describe-shift.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectOpenShift } from '#src/store/shift-selectors.js';
import { useLargeText } from '#src/theme/use-large-text.js';

import { EventStatusBadge } from '../event-status-badge.jsx';
import { selectOwnPost } from './home-selectors.js';

function describePost({ station, vehicle }, t) {
  if (station) return [station.name, dotted([t(`vocabulary.stationType.${station.type}`), vehicle?.callSign])];
  if (vehicle) return [vehicle.callSign, describeVehicleType(vehicle.type, t)];

  return [t('home.noStation'), t('home.anywhere')];
}

/** The user's post and shift, with the way to clock in or out. */
export function PostCard({ now, status }) {
  const words = useWords();
  const navigation = useNavigation();
  const Layout = useLargeText() ? Column : Row;
  const post = useSelector(selectOwnPost, shallowEqual);
  const shift = useSelector((state) => selectOpenShift(state));
  const failure = useSelector((state) => selectLink(state).failure);

  const { t } = words;
  const [title, detail] = post
    ? describePost(post, t)
    : [t(failure ? 'home.notDownloaded' : 'sync.readiness.downloading'), t('home.recordAnyway')];
  const isBlocked = !shift && status === 'suspended';
  const canClock = Boolean(shift) || (!isBlocked && status !== 'closed');

  return (
    <Card footer={isBlocked ? <StatusStrip icon="lock-outline" label={t('shifts.blocked')} tone="neutral" /> : null}>
      <Row wrap gap={1.5}>
        <EventStatusBadge status={status} />
        {shift ? (
          <Badge icon="clock-check-outline" label={describeShift(shift, now, words)} tone="success" />
        ) : (
          <Badge icon="clock-outline" label={t('shifts.off')} tone="neutral" />
        )}
      </Row>
      <Layout gap={3}>
        <Column gap={0.5} grow={Layout === Row}>
          <Text variant={post?.station || post?.vehicle ? 'title' : 'heading'}>{title}</Text>
          <Caption>{detail}</Caption>
        </Column>
        {canClock ? (
          <Button
            size="compact"
            title={t(shift ? 'shifts.out.title' : 'shifts.in.title')}
            variant={shift ? 'outline' : 'tint'}
            onPress={() => navigation.navigate(ROUTES.clock)}
          />
        ) : null}
      </Layout>
    </Card>
  );
}
