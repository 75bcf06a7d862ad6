import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { ServerAnswer } from '#src/components/server-answer.jsx';
import { Summary } from '#src/components/summary.jsx';
import { Text } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useConfirmedRequest } from '#src/confirm/use-confirmed-request.js';
import { useFresh } from '#src/hooks/use-fresh.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useOwnAccountQuery, useRequestErasureMutation } from '#src/store/api/account-api.js';
import { selectPendingCount } from '#src/store/outbox-selectors.js';

import { TopicCard } from './topic-card.jsx';

function RequestCard({ request: { decidedAt, note, requestedAt, status } }) {
  const { t, format } = useWords();

  const isOpen = status === 'open';

  return (
    <Card>
      <Summary
        icon={isOpen ? 'clock-outline' : 'close-circle-outline'}
        message={format.dateTime(decidedAt ?? requestedAt)}
        title={t(`settings.erasure.state.${status}`)}
        tone={isOpen ? 'warning' : 'danger'}
      />
      {isOpen ? (
        <Text>{t('settings.erasure.meanwhile')}</Text>
      ) : (
        <ValueRow stacked label={t('auth.reason')} value={note} />
      )}
    </Card>
  );
}

export function ErasureScreen({ navigation }) {
  const { t } = useWords();
  const account = useFresh(useOwnAccountQuery());
  const [requestErasure] = useRequestErasureMutation();
  const ask = useConfirmedRequest();
  const unsent = useSelector(selectPendingCount);

  const canAsk = account.isSuccess && account.data.erasureRequest?.status !== 'open';
  const footer = (
    <Button
      disabled={unsent > 0}
      title={t('settings.erasure.request')}
      variant="dangerOutline"
      onPress={() => ask('settings.erasure.ask', { danger: true }, requestErasure)}
    />
  );

  return (
    <Screen footer={canAsk ? footer : null} title={t('settings.erasure.title')}>
      {unsent > 0 ? (
        <Notice
          action={{ onPress: () => navigation.navigate(ROUTES.sync), title: t('settings.erasure.seeUnsent') }}
          icon="cloud-upload-outline"
          message={t('settings.erasure.sendFirst')}
          title={t('sync.pending', { count: unsent })}
          tone="warning"
        />
      ) : null}
      <ServerAnswer query={account}>
        {({ erasureRequest }) => (
          <>
            {erasureRequest ? <RequestCard request={erasureRequest} /> : null}
            <TopicCard icon="eraser" text={t('settings.erasure.goes')} title={t('settings.erasure.goesTitle')} />
            <TopicCard
              icon="scale-balance"
              text={t('settings.erasure.stays')}
              title={t('settings.erasure.staysTitle')}
            />
          </>
        )}
      </ServerAnswer>
    </Screen>
  );
}
