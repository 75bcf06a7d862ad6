import { useDeferredValue, useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { EarlierCare } from './care/earlier-care.jsx';
import { HistoryRow } from './history/history-row.jsx';
import { IdentityCard } from './identity-card.jsx';
import { useFinder } from './scan/use-finder.jsx';

/** The scanner, and then the card in its place: with no screen to slide in, the name shows as the tag is read. */
export function ParticipantScreen({ navigation }) {
  const { t } = useWords();
  const [participant, setParticipant] = useState(null);
  const finder = useFinder({ onPick: setParticipant });
  // The name is drawn first, and the rest of the card around it a frame later.
  const isNamed = useDeferredValue(participant) === participant;

  useAnnouncement(participant?.name);

  if (!participant) return <Screen {...finder} />;

  const identity = <IdentityCard large participant={participant} />;

  if (!isNamed) {
    return (
      <Screen {...finder} scroll>
        {identity}
      </Screen>
    );
  }

  return (
    <Screen
      actions={[{ icon: 'account-search-outline', label: t('runner.another'), onPress: () => setParticipant(null) }]}
      footer={
        <Button
          icon="plus"
          title={t('home.newIntervention')}
          onPress={() => navigation.navigate(ROUTES.editor, { participant })}
        />
      }
      title={t('runner.title')}
    >
      {identity}
      <HistoryRow participant={participant} />
      <Section title={t('care.title')}>
        <EarlierCare patient={participant} onOpen={(recordId) => navigation.navigate(ROUTES.record, { recordId })} />
      </Section>
    </Screen>
  );
}
