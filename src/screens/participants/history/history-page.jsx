import { HISTORY_ACCESS_MS } from '@staffetta/domain/accounts/history-access';
import { StyleSheet } from 'react-native';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { EmptyState } from '#src/components/empty-state.jsx';
import { IconDisc } from '#src/components/icon.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { ProgressBar } from '#src/components/progress-bar.jsx';
import { Screen } from '#src/components/screen.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { IdentityCard } from '../identity-card.jsx';
import { describeEmptyList } from './use-open-history.js';

const LISTS = {
  allergies: { icon: 'alert-outline', tone: 'danger' },
  pathologies: { icon: 'heart-pulse', tone: 'primary' },
  medications: { icon: 'pill', tone: 'primary' },
};

const ENDING_MS = 60_000;

function Countdown({ leftMs }) {
  const { t } = useWords();

  const seconds = Math.ceil(leftMs / 1000);
  const tone = leftMs <= ENDING_MS ? 'warning' : 'primary';

  return (
    <Card>
      <Row gap={2}>
        <Column grow>
          <Text variant="heading">{t('history.countdown')}</Text>
          <Caption>{t('history.notKept')}</Caption>
        </Column>
        <Text role="timer" style={styles.digits} tone={tone} variant="headline">
          {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
        </Text>
      </Row>
      <ProgressBar label={t('history.countdown')} max={HISTORY_ACCESS_MS} tone={tone} value={leftMs} />
    </Card>
  );
}

function ListCard({ list, opened }) {
  const { t } = useWords();

  const entries = opened.history[list];
  const { icon, tone } = LISTS[list];

  return (
    <Card>
      <Row align="flex-start" gap={3}>
        <IconDisc name={icon} tone={entries.length > 0 ? tone : 'neutral'} />
        <Column grow gap={0.5}>
          <Text role="heading" tone="secondary" variant="label">
            {t(`history.lists.${list}`)}
          </Text>
          {entries.map((entry, index) => (
            <Text key={index} tone={tone === 'danger' ? tone : 'text'} variant="title">
              {entry}
            </Text>
          ))}
          {entries.length === 0 ? <Text>{describeEmptyList(opened, list, t)}</Text> : null}
        </Column>
      </Row>
    </Card>
  );
}

export function HistoryPage({ onClose, onDone, opened, participant }) {
  const { t } = useWords();

  return (
    <Screen
      footer={
        <Row align="stretch" gap={2.5}>
          <Button grow title={t('history.closeNow')} variant="outline" onPress={onClose} />
          <Button grow title={t('common.done')} onPress={onDone} />
        </Row>
      }
      subtitle={t('history.access.title')}
      title={t('history.title')}
    >
      <IdentityCard participant={participant} />
      <Countdown leftMs={opened.leftMs} />
      {opened.history ? (
        <>
          {Object.keys(LISTS).map((list) => (
            <ListCard key={list} list={list} opened={opened} />
          ))}
          <Caption>{t('history.source')}</Caption>
        </>
      ) : (
        <EmptyState
          icon="file-question-outline"
          message={t('history.missing.hint')}
          title={t('history.missing.title')}
          tone="warning"
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
