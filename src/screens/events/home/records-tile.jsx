import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';
import { shallowEqual, useSelector } from 'react-redux';

import { Tile } from '#src/components/tile.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { useAreRecordsWarm } from '../look-up-warmer.js';
import { selectRecordCounts } from './home-selectors.js';

const startOfDay = (now) => new Date(new Date(now).setHours(0, 0, 0, 0)).toISOString();

export function RecordsTile({ now }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const areWarm = useAreRecordsWarm();
  const counts = useSelector((state) => areWarm && selectRecordCounts(state, startOfDay(now)), shallowEqual);

  const describe = ({ drafts, recent }) =>
    dotted([t('home.today', { total: format.number(recent) }), drafts > 0 && t('home.drafts', { count: drafts })]);

  return (
    <Tile
      icon="clipboard-text-outline"
      subtitle={counts ? describe(counts) : t('common.loading')}
      title={t('home.interventions')}
      onPress={() => navigation.navigate(ROUTES.records)}
    />
  );
}
