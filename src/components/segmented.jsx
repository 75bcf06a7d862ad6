import { makeStyles } from '@rneui/themed';
import { View } from 'react-native';

import { radius, size, space } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';

import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

export function Segmented({ label, onChange, options, value }) {
  const styles = useStyles();

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const selected = option.value === value;

        return (
          <Touchable
            key={option.value}
            aria-checked={selected}
            aria-label={option.spokenLabel}
            disabled={option.disabled}
            role="radio"
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View style={[styles.face, selected && styles.selected]}>
              <Text
                align="center"
                maxFontSizeMultiplier={maxFontScale.segment}
                tone={selected ? 'primary' : 'secondary'}
                variant="label"
                weight="semibold"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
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
