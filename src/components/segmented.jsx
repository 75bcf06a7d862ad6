import { View } from 'react-native';

import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';

import { memoControl } from './memo-part.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

const Segment = memoControl(function Segment({ label, selected, spokenLabel, ...props }) {
  const styles = useStyles();

  return (
    <Touchable aria-checked={selected} aria-label={spokenLabel} role="radio" style={styles.segment} {...props}>
      <View style={[styles.face, selected && styles.selected]}>
        <Text
          align="center"
          maxFontSizeMultiplier={maxFontScale.segment}
          tone={selected ? 'primary' : 'secondary'}
          variant="label"
          weight="semibold"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
});

export function Segmented({ label, onChange, options, value }) {
  const styles = useStyles();

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {options.map((option) => (
        <Segment
          key={option.value}
          disabled={option.disabled}
          label={option.label}
          selected={option.value === value}
          spokenLabel={option.spokenLabel}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // Segments share the room by the length of their words, and take a second line when large text needs one.
  track: { backgroundColor: colors.track, borderRadius: radius.card, flexDirection: 'row', flexWrap: 'wrap' },
  segment: { borderRadius: radius.card, flexGrow: 1, minHeight: size.target, minWidth: size.target, padding: 3 },
  face: { borderRadius: radius.card - 3, flexGrow: 1, justifyContent: 'center', paddingHorizontal: space(0.5) },
  selected: { backgroundColor: colors.thumb },
}));
