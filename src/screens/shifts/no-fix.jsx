import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { Notice } from '#src/components/notice.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { OnCallButton } from '#src/screens/alerts/on-call-button.jsx';
import { useServices } from '#src/services/services-context.js';

/** Why there is no fix and how to mend it, and what that means for clocking in or out. */
export function NoFix({ cause, kind }) {
  const { t } = useWords();
  const { location } = useServices();

  const settings = { icon: 'cog-outline', onPress: location.openSettings, title: t('shifts.openSettings') };

  return (
    <>
      <Card padding={0}>
        <EmptyState
          action={cause === 'timeout' ? null : settings}
          icon="map-marker-off-outline"
          message={`${t(`editor.place.cause.${cause}`)} ${t(`shifts.mend.${cause}`)}`}
          title={t('editor.place.missing')}
          tone="warning"
        />
      </Card>
      <Notice message={t(`shifts.${kind}.withoutFix`)} />
      {kind === 'in' ? <OnCallButton variant="outline" /> : null}
    </>
  );
}
