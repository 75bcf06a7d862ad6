import { ActivityIndicator } from 'react-native';

import { IconButton } from '#src/components/icon-button.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { useSinglePress } from '#src/hooks/use-single-press.js';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { size, space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

import { LayerFilters } from './layer-filters.jsx';

export const CONTROLS_HEIGHT = space(3) + size.target;

/** What floats over the map. The bottom left corner stays free for Google's logo, which must show. */
export function MapControls({ hidden, onHiddenChange, onLocate, onShowAll }) {
  const { t } = useWords();
  const colors = useColors();
  const styles = useStyles();
  const [locate, isLocating] = useSinglePress(onLocate);

  const button = { style: styles.button, tone: 'primary' };

  return (
    <>
      <LayerFilters hidden={hidden} style={styles.filters} onChange={onHiddenChange} />
      <Column gap={2} style={styles.buttons}>
        <IconButton {...button} icon="fit-to-screen-outline" label={t('map.showAll')} onPress={onShowAll} />
        {isLocating ? (
          <ActivityIndicator aria-label={t('map.locating')} color={colors.primary} style={styles.button} />
        ) : (
          <IconButton {...button} icon="crosshairs-gps" label={t('map.locate')} onPress={locate} />
        )}
      </Column>
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  filters: { left: space(4), position: 'absolute', right: space(4), top: space(3) },
  buttons: { bottom: space(3), position: 'absolute', right: space(3) },
  button: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: size.target / 2,
    borderWidth: 1,
    height: size.target,
    width: size.target,
  },
}));
