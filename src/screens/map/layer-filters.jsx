import { useSelector } from 'react-redux';

import { Chip } from '#src/components/chip.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { selectIsCoordinator } from '#src/store/account-slice.js';

/** Alerts are no layer: they cannot be hidden. */
export function LayerFilters({ hidden, onChange, style }) {
  const { t } = useWords();
  const isCoordinator = useSelector(selectIsCoordinator);

  const layers = isCoordinator ? ['stations', 'teams', 'records'] : ['stations', 'teams'];
  const toggle = (layer) =>
    onChange(hidden.includes(layer) ? hidden.filter((other) => other !== layer) : [...hidden, layer]);

  return (
    <Row wrap align="stretch" aria-label={t('map.layers')} gap={2} role="group" style={style}>
      {layers.map((layer) => (
        <Chip
          key={layer}
          label={t(`map.layer.${layer}`)}
          role="checkbox"
          selected={!hidden.includes(layer)}
          onPress={() => toggle(layer)}
        />
      ))}
    </Row>
  );
}
