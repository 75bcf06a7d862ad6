import { isLocated } from '@staffetta/domain/geo';

import { ScrollArea } from '#src/components/frame/scroll-area.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Caption } from '#src/components/text.jsx';

import { describeDoubt } from './describe-thing.js';
import { ThingCard } from './thing-card.jsx';
import { ThingSection } from './thing-section.jsx';

/** Under the map: the selected thing's card, or else who is nearest to the alert or to the user. */
export function MapPanel({ onClose, onList, onPick, onZoom, scene, words }) {
  const { t } = words;
  const { alert, nearest, neighbours, origin, selected, self, things } = scene;
  const rows = { onPick, words };
  const doubt = !selected && alert && describeDoubt(alert, words);

  const nearestSection = (
    <ThingSection
      {...rows}
      origin={origin}
      things={nearest}
      title={scene.nearestTitle}
      onShowAll={() => onList('nearest')}
    >
      <Caption>{t('map.straightLine')}</Caption>
    </ThingSection>
  );

  if (selected) {
    return (
      <ScrollArea key={selected.id}>
        <ThingCard self={self} teams={things.teams} thing={selected} words={words} onClose={onClose} onZoom={onZoom} />
        {selected === alert && selected === origin ? nearestSection : null}
        <ThingSection
          {...rows}
          limit={5}
          things={neighbours}
          title={t('map.neighbours')}
          onShowAll={() => onList('neighbours')}
        />
      </ScrollArea>
    );
  }

  return (
    <ScrollArea>
      {doubt ? <Notice message={doubt} tone="warning" /> : null}
      {nearest.length > 0 ? (
        nearestSection
      ) : (
        <ThingSection
          {...rows}
          things={[...things.alerts, ...things.teams.filter(isLocated), ...things.stations]}
          title={t('map.inTheField')}
          onShowAll={() => onList('everything')}
        />
      )}
      {things.stations.length === 0 ? <Notice message={t('map.emptyHint')} /> : null}
    </ScrollArea>
  );
}
