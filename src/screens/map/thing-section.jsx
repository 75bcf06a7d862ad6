import { ListGroup } from '#src/components/list-group.jsx';
import { Section } from '#src/components/section.jsx';

import { ThingRow } from './thing-row.jsx';

/** The first few of some things, with the way to all of them. Absent when there are none. */
export function ThingSection({ children, limit = 3, onShowAll, things, title, ...row }) {
  if (things.length === 0) return null;

  const action = things.length > limit ? { onPress: onShowAll, title: row.words.t('map.all') } : null;

  return (
    <Section action={action} title={title}>
      <ListGroup>
        {things.slice(0, limit).map((thing) => (
          <ThingRow key={thing.id} thing={thing} {...row} />
        ))}
      </ListGroup>
      {children}
    </Section>
  );
}
