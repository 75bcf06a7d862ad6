import { useNavigation } from '@react-navigation/native';
import { isLocated } from '@staffetta/domain/geo';
import { dotted } from '@staffetta/domain/records/describe';
import { isStale } from '@staffetta/domain/whereabouts';

import { Button } from '#src/components/button.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Icon } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { Text } from '#src/components/text.jsx';
import { ROUTES } from '#src/navigation/routes.js';
import { readMessage } from '#src/screens/alerts/ready-phrases.js';

import { describeCrew, describeDoubt, describeWay } from './describe-thing.js';
import { ThingRow } from './thing-row.jsx';
import { crewOf } from './things.js';

const PAGES = { alert: { route: ROUTES.alert, param: 'alertId' }, record: { route: ROUTES.record, param: 'recordId' } };

function factsOf(thing, { self, teams }, words) {
  const { format, now, t } = words;
  const { kind, row } = thing;
  const takenAt = isStale(thing, now) && format.when(thing.at, now);

  return Object.entries({
    'message-text-outline': kind === 'alert' && readMessage(row, words),
    'map-marker-alert-outline': kind === 'alert' && describeDoubt(thing, words),
    'navigation-variant-outline': self && !thing.isSelf && isLocated(thing) && describeWay(self, thing, words),
    'account-multiple-outline': (kind === 'station' || kind === 'vehicle') && describeCrew(crewOf(thing, teams), t),
    tent: dotted([thing.station?.name, thing.vehicle?.callSign]),
    'map-marker-outline': isLocated(thing) && dotted([format.coordinates(thing), takenAt]),
    'map-marker-off-outline': kind !== 'alert' && !isLocated(thing) && t('map.notSharing'),
  }).filter(([, text]) => text);
}

export function ThingCard({ onClose, onZoom, self, teams, thing, words }) {
  const navigation = useNavigation();

  const { t } = words;
  const page = PAGES[thing.kind];
  const buttons = (
    <>
      {isLocated(thing) ? (
        <IconButton icon="magnify-plus-outline" label={t('map.zoom')} tone="primary" onPress={onZoom} />
      ) : null}
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </>
  );

  return (
    <ListGroup>
      <ThingRow accessory={buttons} thing={thing} words={words} />
      <Column gap={1.5} padding={3}>
        {factsOf(thing, { self, teams }, words).map(([icon, text]) => (
          <Row key={icon} align="flex-start" gap={2}>
            <Icon name={icon} size={18} tone="secondary" />
            <Text grow selectable variant="caption">
              {text}
            </Text>
          </Row>
        ))}
        {page ? (
          <Button
            size="compact"
            title={t(`map.open.${thing.kind}`)}
            variant="tint"
            onPress={() => navigation.navigate(page.route, { [page.param]: thing.id })}
          />
        ) : null}
      </Column>
    </ListGroup>
  );
}
