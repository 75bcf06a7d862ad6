import { useSelector } from 'react-redux';

import { Card } from '#src/components/card.jsx';
import { DownloadProgress } from '#src/screens/sync/download-progress.jsx';
import { selectPullState } from '#src/store/cursors-slice.js';

export function DownloadCard() {
  const download = useSelector((state) => selectPullState(state)?.download);

  return download ? (
    <Card>
      <DownloadProgress {...download} />
    </Card>
  ) : null;
}
