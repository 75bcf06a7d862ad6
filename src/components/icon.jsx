import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import { View } from 'react-native';

import { size as sizes } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

/** Always decorative: a screen reader would spell out the glyph, so the words belong to what holds it. */
export const Icon = memo(function Icon({ name, size = 24, tone = 'text' }) {
  const colors = useColors();

  return <MaterialDesignIcons aria-hidden color={colors[tone]} name={name} size={size} />;
});

export const IconDisc = memo(function IconDisc({ name, size = sizes.disc, tone = 'primary' }) {
  const colors = useColors();
  const disc = { backgroundColor: colors[`${tone}Tint`], borderRadius: size / 2, height: size, width: size };

  return (
    <View style={[disc, { alignItems: 'center', justifyContent: 'center' }]}>
      <Icon name={name} size={Math.round(size * 0.56)} tone={tone} />
    </View>
  );
});
