import { useState } from 'react';
import { useSelector } from 'react-redux';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { selectUser } from '#src/store/account-slice.js';
import { useOwnAccountQuery } from '#src/store/api/account-api.js';

import manifest from '../../../package.json';
import { AccountCard } from './account-card.jsx';
import { PasswordSheet } from './password-sheet.jsx';
import { SignOutButton } from './sign-out-button.jsx';
import { useLanguages } from './use-languages.js';

export function SettingsScreen({ navigation }) {
  const { t } = useWords();
  const languages = useLanguages();
  const user = useSelector(selectUser);
  const erasure = useOwnAccountQuery().data?.erasureRequest;
  const [isChangingPassword, setChangingPassword] = useState(false);

  return (
    <Screen footer={<SignOutButton />} gap={4} title={t('settings.title')}>
      <AccountCard actions={<Caption>{t('settings.nameHint')}</Caption>} user={user} />
      <Section title={t('settings.language')}>
        <ListGroup aria-label={t('settings.language')} role="radiogroup">
          {languages.map(({ choose, name, selected }) => (
            <ListRow key={name} selected={selected} title={name} onPress={choose} />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('settings.accountAndPrivacy')}>
        <ListGroup>
          <ListRow icon="key-outline" title={t('settings.password.title')} onPress={() => setChangingPassword(true)} />
          <ListRow
            icon="shield-lock-outline"
            title={t('privacy.title')}
            onPress={() => navigation.navigate(ROUTES.privacy)}
          />
          <ListRow
            icon="account-remove-outline"
            subtitle={erasure ? t(`settings.erasure.state.${erasure.status}`) : null}
            title={t('settings.erasure.title')}
            tone={erasure ? 'warning' : 'primary'}
            onPress={() => navigation.navigate(ROUTES.erasure)}
          />
        </ListGroup>
      </Section>
      <Caption align="center">{t('settings.version', { version: manifest.version })}</Caption>
      {isChangingPassword ? <PasswordSheet onClose={() => setChangingPassword(false)} /> : null}
    </Screen>
  );
}
