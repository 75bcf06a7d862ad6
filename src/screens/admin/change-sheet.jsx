import { roleSchema } from '@staffetta/domain/accounts/account-schemas';
import { ROLES } from '@staffetta/domain/accounts/roles';

import { Field } from '#src/components/field.jsx';
import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { ServerFormSheet } from '#src/forms/server-submit.jsx';
import { useFormField } from '#src/forms/use-form-field.js';
import { useServerForm } from '#src/forms/use-server-form.js';
import { useWords } from '#src/i18n/use-words.js';
import { useWorkspace } from '#src/session/session-context.js';
import { selectUser, userKnown } from '#src/store/account-slice.js';
import { useActOnAccountMutation } from '#src/store/api/admin-api.js';
import { toast } from '#src/toast/toast.js';

import { NameSheet } from './name-sheet.jsx';
import { ReasonSheet } from './reason-sheet.jsx';

function RoleSheet({ onClose, send, user, words }) {
  const { t } = useWords();
  const form = useServerForm({ defaultValues: { role: user.role ?? 'operator' }, schema: roleSchema, send });
  const { error, onChange, value } = useFormField({ control: form.control, name: 'role' });

  return (
    <ServerFormSheet
      action={{ title: t(`${words}.confirm`) }}
      form={form}
      subtitle={user.fullName}
      title={t(`${words}.title`)}
      onClose={onClose}
    >
      <Field error={error}>
        <ListGroup aria-label={t(`${words}.title`)} role="radiogroup">
          {ROLES.map((role) => (
            <ListRow
              key={role}
              selected={role === value}
              subtitle={t(`admin.roles.${role}`)}
              title={t(`vocabulary.role.${role}`)}
              onPress={() => onChange(role)}
            />
          ))}
        </ListGroup>
      </Field>
    </ServerFormSheet>
  );
}

/** Asks for the role, name or reason that `verb` needs: `approve`, `role`, `rename` or `reject`. */
export function ChangeSheet({ onClose, user, verb }) {
  const { t } = useWords();
  const { commit, store } = useWorkspace();
  const [act] = useActOnAccountMutation();
  const words = `admin.verbs.${verb}`;
  const mutate = (data) => act({ id: user.id, verb, data });
  const ValueSheet = verb === 'rename' ? NameSheet : RoleSheet;

  async function send(data) {
    const answer = await mutate(data).unwrap();

    onClose();
    toast(t(`${words}.done`, { name: user.fullName }));
    if (user.id === selectUser(store.getState()).id) commit(userKnown(answer.user));
  }

  if (verb === 'reject') return <ReasonSheet mutate={mutate} subject={user.fullName} words={words} onClose={onClose} />;

  return <ValueSheet send={send} user={user} words={words} onClose={onClose} />;
}
