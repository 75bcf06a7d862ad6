import { dotted } from '@staffetta/domain/records/describe';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { BibPlate } from '#src/components/bib-plate.jsx';
import { Card } from '#src/components/card.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { useWords } from '#src/i18n/use-words.js';

export const ParticipantRow = memo(function ParticipantRow({ onOpen, participant }) {
  const { t } = useWords();

  const { bib, birthYear, id, name, nfcUid, sex } = participant;

  return (
    <Card padding={0}>
      <ListRow
        leading={
          <View style={styles.plate}>
            <BibPlate bib={bib} />
          </View>
        }
        subject={id}
        subtitle={dotted([sex, birthYear, nfcUid && t('setup.participants.tagged')])}
        title={name}
        onPress={onOpen ? () => onOpen(id) : undefined}
      />
    </Card>
  );
});

// Wide enough for four digits, so that the names line up.
const styles = StyleSheet.create({ plate: { minWidth: 68 } });
