import { useTranslation } from 'react-i18next';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Section } from '#src/components/section.jsx';

import { AccountCard } from './account-card.jsx';
import { SignOutButton } from './sign-out-button.jsx';
import { useLanguages } from './use-languages.js';

export function SettingsScreen() {
  const { t } = useTranslation();
  const languages = useLanguages();

  return (
    <Screen footer={<SignOutButton />} gap={5} title={t('settings.title')}>
      <AccountCard />
      <Section title={t('settings.language')}>
        <ListGroup aria-label={t('settings.language')} role="radiogroup">
          {languages.map(({ choose, name, selected }) => (
            <ListRow key={name} selected={selected} title={name} onPress={choose} />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
