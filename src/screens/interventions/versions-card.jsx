import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Divided } from '#src/components/list-group.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { usePhoneNow } from '#src/hooks/use-phone-now.js';
import { useWords } from '#src/i18n/use-words.js';

import { useRecordHistory } from './use-record-history.js';
import { VersionStep } from './version-step.jsx';

export function VersionsCard({ record }) {
  const { t } = useWords();
  const now = usePhoneNow();
  const { error, loading, missing, retry, steps } = useRecordHistory(record);
  const [withDrafts, setWithDrafts] = useState(false);

  const shown = steps.filter(({ minor }) => withDrafts || !minor);
  const draftCount = steps.filter(({ minor }) => minor).length;
  const isShown = (base) => shown.some(({ revision }) => revision === base);
  const failure = error?.fromServer
    ? { message: describeError(t, error), title: t('interventions.versions.failed') }
    : { icon: 'cloud-off-outline', message: t('interventions.versions.needSignal') };

  return (
    <Card gap={3} title={t('record.versions.title')}>
      <Divided>
        {shown.map(({ base, revision, standing }) => (
          <VersionStep
            key={revision.revision}
            base={isShown(base) || revision.conflict || revision.settles ? base : null}
            now={now}
            revision={revision}
            standing={standing}
          />
        ))}
      </Divided>
      {loading ? <LoadingState message={t('interventions.versions.loading')} /> : null}
      {missing ? <Notice action={{ onPress: retry, title: t('common.retry') }} tone="warning" {...failure} /> : null}
      {draftCount > 0 ? (
        <Button
          icon={withDrafts ? 'chevron-up' : 'chevron-down'}
          size="compact"
          title={
            withDrafts
              ? t('interventions.versions.hideDrafts')
              : t('interventions.versions.showDrafts', { count: draftCount })
          }
          variant="text"
          onPress={() => setWithDrafts(!withDrafts)}
        />
      ) : null}
    </Card>
  );
}
