import { STARTER_TYPES, starterChecklist } from '@staffetta/domain/setup/starter-checklists';

import { Icon } from '#src/components/icon.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { STATION_ICONS } from '#src/components/map/map-icons.js';
import { Section } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

/** A type with a starter list is offered its own. A medical point or a base may hold any of the kits. */
export function StarterOffer({ items, onTake, stationType }) {
  const { format, t } = useWords();

  const isAbsent = (label) => !items.some((item) => item.label === label);
  const offers = (STARTER_TYPES.includes(stationType) ? [stationType] : STARTER_TYPES)
    .map((type) => ({ type, labels: starterChecklist(type, format.locale) }))
    // A list that has been taken and then trimmed is not offered again.
    .filter(({ labels }) => labels.filter(isAbsent).length > labels.length / 2);

  if (offers.length === 0) return null;

  return (
    <Section title={t('setup.checklists.starters')}>
      <ListGroup>
        {offers.map(({ labels, type }) => (
          <ListRow
            key={type}
            icon={STATION_ICONS[type]}
            subtitle={t('setup.checklists.items', { count: labels.length })}
            title={t(`setup.checklists.starter.${type}`)}
            trailing={<Icon name="plus" tone="primary" />}
            onPress={() => onTake(labels.filter(isAbsent))}
          />
        ))}
      </ListGroup>
      <Caption>{t('setup.checklists.startersHint')}</Caption>
    </Section>
  );
}
