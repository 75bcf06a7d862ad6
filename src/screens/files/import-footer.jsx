import { Button } from '#src/components/button.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { UploadNotice } from './upload-notice.jsx';

const PASSING_FAILURES = ['offline', 'timeout', 'unexpected_answer', 'server_error'];

export function ImportFooter({ onDone, state }) {
  const { format, t } = useWords();

  const { busy, choose, confirm, failure, file, layout, preview, result, retry } = state;
  const count = preview ? preview.created + preview.updated : 0;

  function mainAction() {
    if (result) return { title: t('common.done'), onPress: onDone };
    if (count > 0) return { title: t('files.list.import', { number: format.number(count) }), onPress: confirm };
    if (PASSING_FAILURES.includes(failure?.code)) return { icon: 'refresh', title: t('common.retry'), onPress: retry };
  }

  const action = mainAction();

  return (
    <>
      {result || busy ? null : <UploadNotice failure={failure} />}
      {action ? (
        <Row align="stretch" gap={2.5}>
          <Button disabled={busy} title={t('files.otherFile')} variant="outline" onPress={choose} />
          <Button grow busy={busy} {...action} />
        </Row>
      ) : (
        <Button
          busy={busy}
          icon="folder-open-outline"
          title={t(file ? 'files.chooseAnother' : 'files.choose')}
          variant={layout ? 'outline' : 'primary'}
          onPress={choose}
        />
      )}
    </>
  );
}
