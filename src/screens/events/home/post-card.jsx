import { dotted } from '@staffetta/domain/records/describe';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { selectLink } from '#src/store/link-slice.js';

import { EventStatusBadge } from '../event-status-badge.jsx';
import { selectOwnPost } from './home-selectors.js';

function describePost({ station, vehicle }, t) {
  if (station) return [station.name, dotted([t(`vocabulary.stationType.${station.type}`), vehicle?.callSign])];

  return vehicle ? [vehicle.callSign, vehicle.type] : [t('home.noStation'), t('home.anywhere')];
}

export function PostCard({ status }) {
  const { t } = useTranslation();
  const post = useSelector(selectOwnPost, shallowEqual);
  const failure = useSelector((state) => selectLink(state).failure);

  const [title, detail] = post
    ? describePost(post, t)
    : [t(failure ? 'home.notDownloaded' : 'sync.readiness.downloading'), t('home.recordAnyway')];

  return (
    <Card gap={1.5}>
      <EventStatusBadge status={status} />
      <Column gap={0.5}>
        <Text variant="title">{title}</Text>
        <Caption>{detail}</Caption>
      </Column>
    </Card>
  );
}
