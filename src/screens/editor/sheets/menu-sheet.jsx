import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '#src/components/list-group.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { ROUTES } from '#src/navigation/routes.js';

import { useEditor } from '../editor-context.js';

export function MenuSheet({ onClose, onDiscard, onHandOver }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { record, showSheet } = useEditor();

  const closingFirst = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet title={t('editor.menu.title')} onClose={onClose}>
      <ListGroup>
        <ListRow icon="ambulance" title={t('handover.title')} onPress={closingFirst(onHandOver)} />
        <ListRow icon="clock-edit-outline" title={t('editor.place.title')} onPress={() => showSheet('place')} />
        <ListRow icon="text-box-plus-outline" title={t('editor.details.title')} onPress={() => showSheet('details')} />
        <ListRow icon="information-outline" title={t('editor.classes.title')} onPress={() => showSheet('classes')} />
        <ListRow
          icon="translate"
          title={t('editor.menu.settings')}
          onPress={closingFirst(() => navigation.navigate(ROUTES.settings))}
        />
        {record.mode === 'draft' ? (
          <ListRow
            chevron={false}
            icon="trash-can-outline"
            title={t('editor.discard.confirm')}
            tone="danger"
            onPress={closingFirst(onDiscard)}
          />
        ) : null}
      </ListGroup>
    </Sheet>
  );
}
