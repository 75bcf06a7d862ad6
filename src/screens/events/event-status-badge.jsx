import { Badge } from '#src/components/badge.jsx';
import { useWords } from '#src/i18n/use-words.js';

const LOOKS = {
  planned: { icon: 'calendar-clock-outline', tone: 'primary' },
  active: { icon: 'run-fast', tone: 'success' },
  suspended: { icon: 'alert-octagon', tone: 'danger' },
  closed: { icon: 'flag-checkered', tone: 'neutral' },
};

export function EventStatusBadge({ status }) {
  const { t } = useWords();

  return <Badge label={t(`vocabulary.eventStatus.${status}`)} {...LOOKS[status]} />;
}
