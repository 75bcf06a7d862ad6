import { distanceM, isLocated } from '@staffetta/domain/geo';

import { ListRow } from '#src/components/list-row.jsx';
import { SeverityBadge } from '#src/components/severity-badge.jsx';
import { Text } from '#src/components/text.jsx';

import { describeThing } from './describe-thing.js';

const DISC_TONES = { post: 'primary', team: 'primary', stale: 'neutral', alert: 'danger' };

/** With an `origin` it ends in the distance from there. */
export function ThingRow({ onPick, origin, thing, words, ...props }) {
  const { icon, subtitle, title, tone } = describeThing(thing, words);
  const isMeasured = isLocated(origin) && isLocated(thing) && origin.id !== thing.id;

  return (
    <ListRow
      dense
      icon={icon}
      leading={<SeverityBadge severity={thing.row.schwellnus} />}
      subtitle={subtitle}
      title={title}
      tone={DISC_TONES[tone]}
      trailing={isMeasured ? <Text variant="heading">{words.format.distance(distanceM(origin, thing))}</Text> : null}
      onPress={onPick ? () => onPick(thing) : undefined}
      {...props}
    />
  );
}
