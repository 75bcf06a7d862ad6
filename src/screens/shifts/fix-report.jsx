import { dotted } from '@staffetta/domain/records/describe';
import { isApproximate } from '@staffetta/domain/shifts/zone';

import { Card } from '#src/components/card.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Summary } from '#src/components/summary.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useServices } from '#src/services/services-context.js';

import { ZoneCard } from './zone-card.jsx';

function Verdict({ fix, station, zone }) {
  const { t } = useWords();
  const { location } = useServices();

  if (zone.outOfZone) {
    return (
      <Notice
        icon="map-marker-alert-outline"
        message={t('shifts.zone.outsideHint')}
        title={t('shifts.zone.outside')}
        tone="warning"
      />
    );
  }

  if (isApproximate(fix)) {
    return (
      <Notice
        action={{ onPress: location.openSettings, title: t('shifts.openSettings') }}
        icon="map-marker-radius-outline"
        message={t('shifts.zone.approximateHint')}
        title={t('shifts.zone.approximate')}
        tone="warning"
      />
    );
  }

  return station ? (
    <Notice icon="map-marker-check-outline" title={t('shifts.zone.inside')} tone="success" />
  ) : (
    <Notice message={t('shifts.zone.none')} />
  );
}

export function FixReport({ fix, station, zone }) {
  const { t, format } = useWords();

  const accuracy = t('shifts.zone.accuracy', { accuracy: format.distance(fix.accuracyM) });

  return (
    <>
      {station ? (
        <ZoneCard fix={fix} label={t('shifts.zone.you')} station={station} zone={zone} />
      ) : (
        <Card>
          <Summary
            icon="map-marker-check-outline"
            message={dotted([format.coordinates(fix), accuracy])}
            title={t('editor.place.taken')}
            tone="success"
          />
        </Card>
      )}
      <Verdict fix={fix} station={station} zone={zone} />
    </>
  );
}
