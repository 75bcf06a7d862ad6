import { notedHeadsSchema } from '@staffetta/domain/accounts/noted-heads';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Caption } from '#src/components/text.jsx';
import { FormText } from '#src/forms/form-fields.jsx';
import { ServerSubmit } from '#src/forms/server-submit.jsx';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { TopicCard } from '#src/screens/settings/topic-card.jsx';
import { useServices } from '#src/services/services-context.js';
import { useVerifyLogsMutation } from '#src/store/api/logs-api.js';

import { AccessCard } from './access-card.jsx';
import { AuditRow } from './audit-row.jsx';
import { ChainCard } from './chain-card.jsx';

function Verdict({ verdict: { accessLog, at, audit, ok } }) {
  const { t, format } = useWords();

  const outcome = ok ? 'passed' : 'failed';

  return (
    <>
      <Notice
        message={t(`logs.verifyLogs.${outcome}.message`, { when: format.dateTime(at) })}
        title={t(`logs.verifyLogs.${outcome}.title`)}
        tone={ok ? 'success' : 'danger'}
      />
      <ChainCard
        renderEntry={(entry) => (
          <Card padding={0}>
            <AuditRow entry={entry} />
          </Card>
        )}
        title={t('logs.auditTrail.title')}
        url="/audit"
        verdict={audit}
      />
      <ChainCard
        renderEntry={(entry) => <AccessCard entry={entry} />}
        title={t('logs.accessLog.title')}
        url="/access-logs"
        verdict={accessLog}
      />
    </>
  );
}

export function VerifyScreen() {
  const { t } = useWords();
  const { clock } = useServices();
  const screen = useRef(null);
  const [verify] = useVerifyLogsMutation();
  const [verdict, setVerdict] = useState(null);
  const form = useServerForm({
    defaultValues: { auditHead: '', accessLogHead: '' },
    schema: notedHeadsSchema,
    async send(noted) {
      Keyboard.dismiss();
      screen.current.scrollToTop();
      setVerdict(null);
      setVerdict({ ...(await verify(noted).unwrap()), at: clock.now() });
    },
  });

  const notedField = {
    autoCapitalize: 'none',
    autoCorrect: false,
    control: form.control,
    messages: { default: t('logs.noted.malformed') },
  };

  return (
    <Screen
      ref={screen}
      footer={<ServerSubmit form={form} icon="shield-search" title={t('logs.verifyLogs.run')} />}
      title={t('logs.verifyLogs.title')}
    >
      {verdict ? (
        <Verdict verdict={verdict} />
      ) : (
        <TopicCard icon="link-variant" text={t('logs.verifyLogs.how')} title={t('logs.verifyLogs.howTitle')} />
      )}
      <Card gap={3} title={t('logs.noted.title')}>
        <Caption>{t('logs.noted.hint')}</Caption>
        <FormText label={t('logs.noted.auditHead')} name="auditHead" {...notedField} />
        <FormText label={t('logs.noted.accessLogHead')} name="accessLogHead" {...notedField} />
      </Card>
    </Screen>
  );
}
