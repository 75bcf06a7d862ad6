import { useEffect, useState } from 'react';

import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';
import { createHttp } from '#src/session/http.js';

import { TopicCard } from './topic-card.jsx';

/** Null when the server cannot say. It needs no session, since the notice is also read before registering. */
async function askHost(services) {
  const answer = await createHttp(services)
    .get('/privacy')
    .catch(() => null);

  // A captive portal says 200 to anything.
  return answer?.data?.organisation ? answer.data : null;
}

const describeHost = ({ contact, organisation, retentionYears }, t) =>
  [
    organisation,
    t('privacy.host.contact', { contact }),
    retentionYears ? t('privacy.host.years', { count: retentionYears }) : t('privacy.host.unlimited'),
  ].join('\n');

/** The part of the privacy notice that belongs to whoever runs the server. */
export function HostCard() {
  const { t } = useWords();
  const services = useServices();
  const [host, setHost] = useState();

  useEffect(() => {
    if (host === undefined) askHost(services).then(setHost);
  }, [host, services]);

  const title = t('privacy.host.title');
  const retry = { onPress: () => setHost(undefined), title: t('common.retry') };

  if (host === null) {
    return (
      <Notice action={retry} icon="cloud-off-outline" message={t('privacy.host.away')} title={title} tone="warning" />
    );
  }

  return <TopicCard icon="domain" text={host ? describeHost(host, t) : t('common.loading')} title={title} />;
}
