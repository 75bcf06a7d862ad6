import { StyleSheet } from 'react-native';

import { Icon } from '#src/components/icon.jsx';
import { Row } from '#src/components/layout/row.jsx';
import { Text } from '#src/components/text.jsx';
import { Touchable } from '#src/components/touchable.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { useLanguages } from '#src/screens/settings/use-languages.js';
import { size, space } from '#src/theme/metrics.js';

export function LanguageSwitch() {
  const { t } = useWords();
  const languages = useLanguages();

  return (
    <Row aria-label={t('settings.language')} justify="center" role="radiogroup" style={styles.languages}>
      <Icon name="translate" size={20} tone="secondary" />
      {languages.map(({ choose, name, selected }) => (
        <Touchable key={name} aria-checked={selected} role="radio" style={styles.language} onPress={choose}>
          <Text tone={selected ? 'primary' : 'secondary'} weight={selected ? 'bold' : 'regular'}>
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  languages: { marginTop: 'auto' },
  language: { justifyContent: 'center', minHeight: size.target, paddingHorizontal: space(2.5) },
});
