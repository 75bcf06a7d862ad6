import { Button } from '#src/components/button.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { HostCard } from './host-card.jsx';
import { TopicCard } from './topic-card.jsx';

const TOPICS = {
  account: 'account-outline',
  location: 'map-marker-outline',
  activity: 'text-box-search-outline',
  patients: 'clipboard-pulse-outline',
  storage: 'shield-lock-outline',
  rights: 'scale-balance',
};

export function PrivacyScreen({ navigation }) {
  const { t } = useWords();

  return (
    <Screen title={t('privacy.title')}>
      <Text tone="secondary">{t('privacy.intro')}</Text>
      <HostCard />
      {Object.entries(TOPICS).map(([topic, icon]) => (
        <TopicCard
          key={topic}
          icon={icon}
          text={t(`privacy.topics.${topic}.text`)}
          title={t(`privacy.topics.${topic}.title`)}
        />
      ))}
      <Button title={t('common.close')} variant="outline" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
