import { useNavigation } from '@react-navigation/native';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { useOutboxSummary } from './use-outbox-summary.js';

export function SyncTile() {
  const { t } = useWords();
  const navigation = useNavigation();
  const { icon, title, tone } = useOutboxSummary();

  return (
    <Tile
      icon={icon}
      subtitle={title}
      title={t('sync.title')}
      tone={tone}
      onPress={() => navigation.navigate(ROUTES.sync)}
    />
  );
}
