import { useSelector } from 'react-redux';

import { Notice } from '#src/components/notice.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { isNoSignal } from '#src/errors/no-signal.js';
import { useWords } from '#src/i18n/use-words.js';
import { selectLink } from '#src/store/link-slice.js';

/** Why the last upload failed or, before there is one, that it would. */
export function UploadNotice({ failure }) {
  const { format, t } = useWords();
  const linkFailure = useSelector((state) => selectLink(state).failure);

  if (isNoSignal(failure?.code ?? linkFailure)) {
    const title = t(failure?.code === 'timeout' ? 'files.tooSlow' : 'common.offline');

    return <Notice icon="cloud-off-outline" message={t('files.needsSignal')} title={title} tone="warning" />;
  }

  if (!failure) return null;

  const title = failure.row ? t('files.list.row', { row: format.number(failure.row) }) : null;

  return <Notice message={describeError(t, failure)} title={title} tone={failure.layout ? 'warning' : 'danger'} />;
}
