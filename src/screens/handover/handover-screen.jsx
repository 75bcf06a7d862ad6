import { handoverOf, handoverText } from '@staffetta/domain/handover/handover';
import { describePatient } from '@staffetta/domain/records/describe';
import { createFormat } from '@staffetta/domain/words/format';
import { useState } from 'react';

import { Button } from '#src/components/button.jsx';
import { LanguageChoice } from '#src/components/language-choice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { EmergencyCall } from '#src/screens/alerts/dial-button.jsx';
import { useServices } from '#src/services/services-context.js';
import { toast } from '#src/toast/toast.js';

import { PartCard } from './part-card.jsx';
import { useScene } from './use-scene.js';

export function HandoverScreen({ route }) {
  const { i18n, t } = useWords();
  const { share } = useServices();
  const scene = useScene(route.params);
  const [locale, setLocale] = useState(i18n.language);

  // Only what is read out changes language: the buttons stay in that of whoever holds the phone.
  const words = { format: createFormat(locale), t: i18n.getFixedT(locale) };

  const shareText = () =>
    share
      .text({ message: handoverText(scene, words), title: words.t('handover.title') })
      .catch(() => toast(t('sharing.failed'), { tone: 'danger' }));

  return (
    <Screen
      footer={
        <EmergencyCall
          leading={<Button title={t('sharing.share')} variant="outline" onPress={shareText} />}
          note={null}
          size="regular"
          variant="primary"
        />
      }
      subtitle={describePatient(scene.record, scene.participant, { t })}
      title={t('handover.title')}
    >
      <LanguageChoice label={t('sharing.handoverLanguage')} value={locale} onChange={setLocale} />
      {handoverOf(scene, words).map((part) => (
        <PartCard key={part.key} part={part} participant={scene.participant} words={words} />
      ))}
    </Screen>
  );
}
