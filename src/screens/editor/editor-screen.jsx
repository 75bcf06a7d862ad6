import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { TapShield } from '#src/components/frame/tap-shield.jsx';
import { useSharedState } from '#src/hooks/shared-state.js';
import { AlertOffer } from '#src/screens/alerts/alert-offer.jsx';
import { dismissToast } from '#src/toast/toast.js';

import { EditorContext } from './editor-context.js';
import { EntryPage } from './entries/entry-page.jsx';
import { RecordPage } from './record-page.jsx';
import { EditorSheets } from './sheets/editor-sheets.jsx';
import { useEndings } from './use-endings.js';
import { useOpenEditor } from './use-open-editor.js';
import { usePlace } from './use-place.js';

function Editor({ participant, recordId }) {
  const editor = useOpenEditor(recordId, participant);
  const readingRef = useRef(null);
  const endings = useEndings(editor, readingRef);
  const place = usePlace(editor.record);
  const entry = useSharedState(editor.openEntry);

  // "Record closed", about the last patient, would lie over this one's outcome.
  useEffect(() => dismissToast(), []);

  // An entry covers the record and does not replace it, so the record keeps its scroll and its half-typed reading.
  return (
    <EditorContext value={editor}>
      <View aria-hidden={!!entry} inert={!!entry} style={styles.page}>
        <RecordPage endings={endings} place={place} readingRef={readingRef} />
      </View>
      {entry ? (
        <View style={StyleSheet.absoluteFill}>
          <EntryPage key={entry.list} list={entry.list} values={entry.values} />
        </View>
      ) : null}
      <TapShield key={entry?.list} />
      <EditorSheets place={place} onDiscard={endings.discard} onHandOver={endings.handOver} />
      <AlertOffer />
    </EditorContext>
  );
}

export const EditorScreen = ({ route }) => <Editor key={route.params?.recordId} {...route.params} />;

const styles = StyleSheet.create({ page: { flex: 1 } });
