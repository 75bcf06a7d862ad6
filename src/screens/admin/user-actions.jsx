import { useNavigation } from '@react-navigation/native';
import { changesOpenTo } from '@staffetta/domain/accounts/account-changes';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useSinglePress } from '#src/hooks/use-single-press.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { byPerson } from '#src/screens/logs/log-search.js';
import { useColors } from '#src/theme/use-colors.js';

import { useAccountVerb } from './use-account-verb.js';

function VerbRow({ onPress, verb, ...row }) {
  const { t } = useWords();
  const { primary } = useColors();
  const [press, busy] = useSinglePress(() => onPress(verb));

  return (
    <ListRow
      aria-busy={busy}
      title={t(`admin.verbs.${verb}.title`)}
      trailing={busy ? <ActivityIndicator aria-hidden color={primary} /> : null}
      onPress={press}
      {...row}
    />
  );
}

export function UserActions({ onChange, onCode, user }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const run = useAccountVerb(user);

  const open = changesOpenTo(user.status);
  const search = { person: byPerson('actorId', user) };

  async function fileErasure(verb) {
    if (await run(verb)) navigation.replace(ROUTES.erasureRequests);
  }

  return (
    <ListGroup>
      {open.includes('changeRole') ? <VerbRow icon="badge-account-outline" verb="role" onPress={onChange} /> : null}
      <VerbRow icon="pencil-outline" verb="rename" onPress={onChange} />
      <VerbRow icon="key-outline" verb="reset-code" onPress={async (verb) => onCode(await run(verb))} />
      <ListRow
        icon="text-box-search-outline"
        title={t('admin.activity')}
        onPress={() => navigation.navigate(ROUTES.auditTrail, { search })}
      />
      {open.includes('restore') ? (
        <VerbRow icon="account-check-outline" tone="success" verb="restore" onPress={run} />
      ) : null}
      {open.includes('suspend') ? (
        <VerbRow
          icon="account-lock-outline"
          tone="danger"
          verb="suspend"
          onPress={(verb) => run(verb, { danger: true })}
        />
      ) : null}
      <VerbRow icon="account-remove-outline" tone="danger" verb="erasure-request" onPress={fileErasure} />
    </ListGroup>
  );
}
