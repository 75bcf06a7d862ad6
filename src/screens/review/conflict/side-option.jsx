import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';

/** One side's `value` under its writer's `name`, as a radio. A `Chip` would centre and shrink what must be read closely. */
export function SideOption({ name, onPress, selected, value }) {
  const { t } = useWords();
  const styles = useStyles();

  const tone = selected ? 'primary' : 'secondary';

  return (
    <Touchable
      aria-checked={selected}
      aria-label={value ? t('common.labelled', { label: name, value }) : name}
      role="radio"
      style={[styles.option, selected && styles.selected, !value && styles.bare]}
      onPress={onPress}
    >
      <Row gap={1.5}>
        <Icon name={selected ? 'check-circle' : 'circle-outline'} size={18} tone={tone} />
        <Text tone={tone} variant={value ? 'small' : 'label'}>
          {name}
        </Text>
      </Row>
      {value ? <Text weight="semibold">{value}</Text> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  option: {
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
    flexGrow: 1,
    gap: space(1),
    minHeight: size.target,
    padding: space(2.5),
  },
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    borderWidth: 2,
    padding: space(2.5) - 1,
  },
  bare: { justifyContent: 'center' },
}));
