import { useState } from 'react';

import { Banner } from '#src/components/banner.jsx';
import { Button } from '#src/components/button.jsx';
import { RosterSearch } from '#src/components/participants/roster-search.jsx';
import { useWords } from '#src/i18n/use-words.js';

import { TagScanner } from './tag-scanner.jsx';

/**
 * Finds a participant by wristband, with the bib search one tap away. Gives the props of the `Screen` or `Sheet` that
 * shows it. `onPick` and `onUnlisted` are those of `RosterSearch`.
 */
export function useFinder({ onPick, onUnlisted }) {
  const { t } = useWords();
  const [way, setWay] = useState('tag');

  if (way === 'tag') {
    return {
      children: <TagScanner onAbsent={() => setWay('bibOnly')} onFound={onPick} />,
      footer: <Button icon="magnify" title={t('scan.search')} onPress={() => setWay('bib')} />,
      title: t('scan.title'),
    };
  }

  const canScan = way === 'bib';

  return {
    children: (
      <>
        {canScan ? null : <Banner icon="nfc-variant-off" title={t('scan.absent')} tone="neutral" />}
        <RosterSearch onPick={onPick} onUnlisted={onUnlisted} />
      </>
    ),
    footer: canScan ? (
      <Button icon="cellphone-nfc" title={t('scan.title')} variant="outline" onPress={() => setWay('tag')} />
    ) : null,
    scroll: false,
    title: t('scan.searchTitle'),
  };
}
