import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { IconDisc } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Text } from '#src/components/text.jsx';
import { ValueRow } from '#src/components/value-row.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';

const DISCS = {
  account_pending: { name: 'account-clock-outline', tone: 'warning' },
  account_rejected: { name: 'account-cancel-outline', tone: 'danger' },
  account_suspended: { name: 'account-lock-outline', tone: 'danger' },
};

/** Whether the password was right, and it is the account that keeps its owner out. */
export const isStanding = (failure) => Object.hasOwn(DISCS, failure?.code);

export function AccountStanding({ busy, onCheck, onLeave, onReapply, refusal: { code, reason } }) {
  const { t } = useWords();
  const title = t(`auth.standing.${code}.title`);
  const isRejected = code === 'account_rejected';

  useAnnouncement(title);

  return (
    <>
      <IconDisc size={56} {...DISCS[code]} />
      <Column gap={1.5} role="status">
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text tone="secondary">{t(`auth.standing.${code}.message`)}</Text>
      </Column>
      {reason ? (
        <Card>
          <ValueRow stacked label={t('auth.reason')} value={reason} />
        </Card>
      ) : null}
      <Column gap={2}>
        {isRejected ? <Button title={t('auth.register.again')} onPress={onReapply} /> : null}
        <Button
          busy={busy}
          icon="refresh"
          title={t('auth.checkAgain')}
          variant={isRejected ? 'outline' : 'primary'}
          onPress={onCheck}
        />
        <Button title={t('auth.backToSignIn')} variant={isRejected ? 'text' : 'outline'} onPress={onLeave} />
      </Column>
    </>
  );
}
