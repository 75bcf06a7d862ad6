import { use, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Pressable, TextInput, View } from 'react-native';

import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { size, space } from '#src/theme/metrics.js';
import { fonts, maxFontScale, typography } from '#src/theme/typography.js';
import { useColors } from '#src/theme/use-colors.js';

import { Field } from './field.jsx';
import { ScrollContext } from './frame/scroll-area.jsx';
import { IconButton } from './icon-button.jsx';
import { Icon } from './icon.jsx';
import { Text } from './text.jsx';
import { useFieldBox } from './use-field-box.js';

// A dose or a bib is short by nature, and a counter under it would only be noise.
const COUNTED_FROM = 50;
const NEAR_LIMIT = 0.1;

/** `invalid` marks the field with no message of its own, for a grid that words its errors under the row. */
export function TextField({
  error,
  hint,
  icon,
  invalid,
  label,
  maxLength,
  multiline,
  onBlur,
  onFocus,
  password,
  ref,
  spokenLabel,
  style,
  trailing,
  unit,
  value,
  ...input
}) {
  const { t } = useWords();
  const colors = useColors();
  const styles = useStyles();
  const scroll = use(ScrollContext);
  const fieldRef = useRef(null);
  const inputRef = useRef(null);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isInvalid = !!error || !!invalid;
  const box = useFieldBox({ focused, invalid: isInvalid });

  useImperativeHandle(ref, () => inputRef.current, []);
  useEffect(() => (focused ? scroll?.keepInView(fieldRef) : undefined), [error, focused, scroll]);

  const text = value ?? '';
  const left = maxLength - text.length;
  const isNearLimit = maxLength >= COUNTED_FROM && left <= maxLength * NEAR_LIMIT;

  return (
    <Field
      ref={fieldRef}
      error={error}
      hint={isNearLimit ? t('common.charactersLeft', { count: left }) : hint}
      label={label}
      style={style}
    >
      <Pressable accessible={false} style={[box, styles.box]} tabIndex={-1} onPress={() => inputRef.current.focus()}>
        {icon ? (
          <View style={styles.icon}>
            <Icon name={icon} tone="secondary" />
          </View>
        ) : null}
        <TextInput
          ref={inputRef}
          aria-invalid={isInvalid}
          aria-label={spokenLabel ?? label}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={maxFontScale.content}
          maxLength={maxLength}
          multiline={multiline}
          placeholderTextColor={colors.secondary}
          style={[
            styles.input,
            (multiline || !text) && styles.plain,
            multiline && styles.multiline,
            (unit || password || trailing) && styles.beforeSuffix,
          ]}
          value={text}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          {...(password && { autoCapitalize: 'none', autoCorrect: false, secureTextEntry: !revealed })}
          {...input}
        />
        {unit ? (
          <Text
            maxFontSizeMultiplier={maxFontScale.compact}
            style={styles.unit}
            tone="secondary"
            variant="small"
            weight="regular"
          >
            {unit}
          </Text>
        ) : null}
        {password ? (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        ) : (
          trailing
        )}
      </Pressable>
    </Field>
  );
}

// The box draws the focus. A browser's own ring ignores its width until it is given a style.
const noOutline = { outlineStyle: 'solid', outlineWidth: 0 };

const useStyles = makeStyles(({ colors }) => ({
  box: noOutline,
  input: {
    ...noOutline,
    color: colors.text,
    flex: 1,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    minHeight: size.target,
    minWidth: 0,
    paddingLeft: space(2.5),
    paddingRight: space(2.5),
    paddingVertical: 0,
  },
  plain: { fontFamily: fonts.regular },
  multiline: { maxHeight: 176, minHeight: 96, paddingVertical: space(2.5), textAlignVertical: 'top' },
  beforeSuffix: { paddingRight: 0 },
  icon: { paddingLeft: space(2.5) },
  unit: { flexShrink: 0, paddingRight: space(1.5) },
}));
