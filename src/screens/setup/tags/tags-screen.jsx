import { LIMITS } from '@staffetta/domain/limits';
import { describeParticipant } from '@staffetta/domain/records/describe';
import { countTagged } from '@staffetta/domain/setup/readiness';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { IconButton } from '#src/components/icon-button.jsx';
import { Notice } from '#src/components/notice.jsx';
import { Screen } from '#src/components/screen.jsx';
import { TextField } from '#src/components/text-field.jsx';
import { useAnnouncement } from '#src/hooks/use-announcement.js';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';
import { useServices } from '#src/services/services-context.js';
import { selectRows } from '#src/store/view.js';

import { ParticipantRow } from '../participants/participant-row.jsx';
import { ProgressCard } from '../progress-card.jsx';
import { TypedTag } from './typed-tag.jsx';
import { useBinding } from './use-binding.js';
import { useTagStream } from './use-tag-stream.js';

function Reader({ stream: { isOn, problem, toggle } }) {
  const { t } = useWords();
  const { nfc } = useServices();

  const settings = { onPress: () => nfc.openSettings(), title: t('setup.openSettings') };

  return (
    <>
      {problem ? (
        <Notice
          action={problem === 'off' ? settings : null}
          icon="nfc-variant-off"
          message={t(`setup.tags.problem.${problem}`)}
          tone="warning"
        />
      ) : null}
      {isOn ? (
        <Notice icon="contactless-payment" message={t('setup.tags.holdHint')} title={t('setup.tags.hold')} />
      ) : null}
      {problem === 'absent' ? null : (
        <Button
          icon={isOn ? 'stop' : 'nfc-tap'}
          title={t(isOn ? 'setup.tags.stop' : 'setup.tags.start')}
          variant={isOn ? 'outline' : 'primary'}
          onPress={toggle}
        />
      )}
    </>
  );
}

function Binding({ roster, ...header }) {
  const { t } = useWords();
  const { bib, bind, chooseBib, last, participant, skip, undo } = useBinding(roster);
  const prompt = participant
    ? t('setup.tags.prompt', { who: describeParticipant(participant) })
    : t('setup.tags.bibFirst');
  const stream = useTagStream({ onTag: bind, prompt });
  const tagged = useMemo(() => countTagged(roster), [roster]);

  const isComplete = tagged === roster.length;
  const bound = last && t('setup.tags.bound', { who: describeParticipant(last.participant) });

  useAnnouncement(bound);

  return (
    <Screen footer={<Reader stream={stream} />} {...header}>
      <ProgressCard
        done={tagged}
        title={t(isComplete ? 'setup.hub.allTagged' : 'setup.tags.progress')}
        total={roster.length}
      />
      <TextField
        selectTextOnFocus
        autoCapitalize="characters"
        autoCorrect={false}
        error={bib.trim() && !participant ? t('setup.tags.unknownBib') : null}
        label={t('setup.tags.bib')}
        maxLength={LIMITS.bib}
        trailing={
          isComplete ? null : <IconButton icon="skip-next" label={t('setup.tags.skip')} tone="primary" onPress={skip} />
        }
        value={bib}
        onChangeText={chooseBib}
      />
      {participant ? <ParticipantRow participant={participant} /> : null}
      {last ? (
        <Notice
          action={{ onPress: undo, title: t('setup.tags.undo') }}
          message={last.uid}
          title={bound}
          tone="success"
        />
      ) : null}
      <TypedTag onTag={bind} />
    </Screen>
  );
}

export function TagsScreen({ event, navigation }) {
  const { t } = useWords();
  const roster = useSelector((state) => selectRows(state, 'participant'));

  const header = { subtitle: event.name, title: t('setup.tags.title') };

  if (roster.length > 0) return <Binding roster={roster} {...header} />;

  return (
    <Screen {...header}>
      <EmptyState
        action={{ onPress: () => navigation.replace(ROUTES.setupParticipants), title: t('setup.tags.toParticipants') }}
        icon="nfc-tap"
        message={t('setup.tags.noRosterHint')}
        title={t('setup.tags.noRoster')}
      />
    </Screen>
  );
}
