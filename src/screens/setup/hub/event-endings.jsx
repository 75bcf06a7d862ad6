import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption } from '#src/components/text.jsx';
import { selectRows } from '#src/store/view.js';

export function EventEndings({ actions, event, phase }) {
  const { t } = useTranslation();
  const hasRecords = useSelector((state) => selectRows(state, 'intervention').length > 0);

  const isClosed = phase === 'closed';
  const row = (key, icon, onPress, tone) => (
    <ListRow
      icon={icon}
      subtitle={t(`setup.${key}.hint`)}
      title={t(`setup.${key}.action`)}
      tone={tone}
      onPress={onPress}
    />
  );

  return (
    <>
      {event.status === 'suspended' ? <Notice message={t('setup.hub.suspended')} tone="warning" /> : null}
      <ListGroup>
        {isClosed ? row('delete.histories', 'lock-remove-outline', actions.removeHistories, 'danger') : null}
        {isClosed
          ? row('reopen', 'restore', actions.reopen, 'neutral')
          : row('close', 'flag-checkered', actions.close, 'neutral')}
        {hasRecords ? null : row('delete.event', 'trash-can-outline', actions.remove, 'danger')}
      </ListGroup>
      {hasRecords && !isClosed ? <Caption align="center">{t('errors.event_has_records')}</Caption> : null}
    </>
  );
}
