import { memo } from 'react';
import { View } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';
import { maxFontScale } from '#src/theme/typography.js';

import { IconButton } from '../icon-button.jsx';
import { Icon } from '../icon.jsx';
import { Row } from '../layout/row.jsx';
import { Mark } from '../mark.jsx';
import { Text } from '../text.jsx';
import { Touchable } from '../touchable.jsx';

const ONE_LINE = { maxFontSizeMultiplier: maxFontScale.header, numberOfLines: 1 };

export const Header = memo(function Header({
  actions = [],
  onBack,
  onSubtitlePress,
  subtitle,
  subtitleLabel,
  title,
  trailing,
}) {
  const { t } = useWords();
  const styles = useStyles();

  return (
    <Row style={styles.header}>
      {onBack ? (
        <IconButton icon="arrow-left" label={t('common.back')} tone="onFill" onPress={onBack} />
      ) : (
        <View style={styles.mark}>
          <Mark size={34} />
        </View>
      )}
      <View style={styles.titles}>
        <Text {...ONE_LINE} ellipsizeMode="middle" role="heading" tone="onFill" variant="title">
          {title}
        </Text>
        {subtitle ? (
          <Row aria-hidden={!!onSubtitlePress} gap={1}>
            <Text {...ONE_LINE} tone="onFillMuted" variant="caption">
              {subtitle}
            </Text>
            {onSubtitlePress ? <Icon name="chevron-down" size={18} tone="onFillMuted" /> : null}
          </Row>
        ) : null}
        {onSubtitlePress ? (
          <Touchable
            aria-label={subtitleLabel ?? subtitle}
            pressedStyle={styles.pressed}
            style={styles.subtitleTarget}
            onPress={onSubtitlePress}
          />
        ) : null}
      </View>
      {actions.map((action) => (
        <IconButton key={action.icon} tone="onFill" {...action} />
      ))}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Row>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  header: { paddingBottom: space(1.5), paddingLeft: space(0.5), paddingRight: space(1), paddingTop: space(1) },
  mark: { paddingLeft: space(3.5), paddingRight: space(3) },
  titles: { flex: 1, justifyContent: 'center', minHeight: size.target, paddingRight: space(1) },
  // One line of small text is too thin for a gloved thumb, so its target covers the title too.
  subtitleTarget: { borderRadius: radius.control, inset: 0, position: 'absolute' },
  pressed: { backgroundColor: colors.header, opacity: 0.4 },
  trailing: { paddingRight: space(2) },
}));
