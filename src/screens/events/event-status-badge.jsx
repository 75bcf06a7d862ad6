import { useTranslation } from 'react-i18next';

import { Badge } from '#src/components/badge.jsx';

const LOOKS = {
  planned: { icon: 'calendar-clock-outline', tone: 'primary' },
  active: { icon: 'run-fast', tone: 'success' },
  suspended: { icon: 'alert-octagon', tone: 'danger' },
  closed: { icon: 'flag-checkered', tone: 'neutral' },
};

export function EventStatusBadge({ status }) {
  const { t } = useTranslation();

  return <Badge label={t(`vocabulary.eventStatus.${status}`)} {...LOOKS[status]} />;
}
