import { useNavigation } from '@react-navigation/native';
import { dotted } from '@staffetta/domain/records/describe';

import { Icon } from '#src/components/icon.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Span } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { describeEmptyList, useOpenHistory } from '#src/screens/participants/history/use-open-history.js';

/** The way to the history from the drug screen, and its allergies while it is open. They never enter the record. */
export function DeclaredAllergies({ participant }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const opened = useOpenHistory(participant.id);

  const open = () => navigation.navigate(ROUTES.history, { participant, reasonCategory: 'allergy_check' });

  if (!opened) {
    const lock = <Icon name="shield-lock-outline" tone="secondary" />;

    return <ListRow dense leading={lock} title={t('history.check')} onPress={open} />;
  }

  const allergies = dotted(opened.history?.allergies ?? []);

  return (
    <ListRow
      dense
      leading={<Icon name="shield-lock-open-outline" tone={allergies ? 'danger' : 'secondary'} />}
      subtitle={
        allergies ? (
          <Span tone="danger" weight="bold">
            {allergies}
          </Span>
        ) : (
          describeEmptyList(opened, 'allergies', t)
        )
      }
      title={t('history.declared')}
      onPress={open}
    />
  );
}
