import { StyleSheet, View } from 'react-native';

import { size, space } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

import { Icon } from './icon.jsx';
import { Column } from './layout/column.jsx';
import { Text } from './text.jsx';
import { Touchable } from './touchable.jsx';

/**
 * A full-width line under the header. `urgent` makes it solid red, for what stops the race, and cuts its message at
 * three lines. `compact` cuts it at one, since banners stack and never scroll away.
 */
export function Banner({ compact, icon, message, onPress, title, tone = 'warning', urgent }) {
  const colors = useColors();

  const Surface = onPress ? Touchable : View;
  const surfaceProps = onPress ? { onPress } : { role: urgent ? 'alert' : 'status' };
  const ink = urgent ? 'onFill' : tone;
  const backgroundColor = colors[urgent ? 'dangerFill' : `${tone}Tint`];
  const textProps = { maxFontSizeMultiplier: maxFontScale.banner, tone: ink };
  const isLarge = urgent && !compact;
  const fullLines = urgent ? 3 : undefined;

  return (
    <Surface
      style={[
        styles.banner,
        !!message && !compact && styles.tall,
        isLarge && styles.urgent,
        { backgroundColor, borderColor: colors.page },
      ]}
      {...surfaceProps}
    >
      {icon ? <Icon name={icon} size={isLarge ? 30 : 22} tone={ink} /> : null}
      <Column grow>
        <Text {...textProps} variant={isLarge ? 'title' : 'label'} weight={message || urgent ? 'bold' : 'semibold'}>
          {title}
        </Text>
        {message ? (
          <Text {...textProps} numberOfLines={compact ? 1 : fullLines} variant="label" weight="regular">
            {message}
          </Text>
        ) : null}
      </Column>
      {onPress ? <Icon name="chevron-right" tone={ink} /> : null}
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: space(2.5),
    minHeight: size.target,
    paddingHorizontal: space(4),
    paddingVertical: space(1),
  },
  tall: { paddingVertical: space(2) },
  urgent: { paddingVertical: space(3) },
});
