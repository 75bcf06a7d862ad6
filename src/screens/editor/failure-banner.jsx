import { Banner } from '#src/components/banner.jsx';
import { describeError } from '#src/errors/describe-error.js';
import { useSharedState } from '#src/hooks/shared-state.js';
import { useWords } from '#src/i18n/use-words.js';

import { useEditor } from './editor-context.js';

export function FailureBanner() {
  const { t } = useWords();
  const editor = useEditor();
  const failure = useSharedState(editor.failure);

  if (!failure) return null;

  return (
    <Banner
      icon="content-save-alert-outline"
      message={describeError(t, failure)}
      title={t('editor.notSaved')}
      tone="danger"
      onPress={editor.keep}
    />
  );
}
