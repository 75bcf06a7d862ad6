import { EmptyState } from '#src/components/empty-state.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

const GUIDES = {
  list: { icon: 'file-table-outline', points: { needs: 'table-check', again: 'refresh', history: 'lock-outline' } },
  course: { icon: 'map-marker-path', points: { map: 'map-outline', stations: 'map-marker-plus-outline' } },
};

/** What shows before there is a file: which one to choose, and what comes of it. */
export function FileGuide({ kind }) {
  const { t } = useWords();

  const { icon, points } = GUIDES[kind];
  const words = (key) => t(`files.${kind}.guide.${key}`);

  return (
    <>
      <EmptyState icon={icon} message={words('message')} title={words('title')} />
      <ListGroup>
        {Object.entries(points).map(([point, pointIcon]) => (
          <ListRow key={point} icon={pointIcon} subtitle={words(`${point}Hint`)} title={words(point)} />
        ))}
      </ListGroup>
    </>
  );
}
