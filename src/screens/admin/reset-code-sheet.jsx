import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Sheet } from '#src/components/sheet.jsx';
import { Caption, Text } from '#src/components/text.jsx';
import { useWords } from '#src/i18n/use-words.js';
import { maxFontScale } from '#src/theme/typography.js';

export function ResetCodeSheet({ code, expiresAt, fullName, onClose }) {
  const { t, format } = useWords();

  return (
    <Sheet
      footer={<Button title={t('common.done')} onPress={onClose} />}
      subtitle={fullName}
      title={t('auth.reset.code')}
      onClose={onClose}
    >
      <Card gap={1} padding={5}>
        <Text selectable align="center" maxFontSizeMultiplier={maxFontScale.display} tone="primary" variant="display">
          {code}
        </Text>
        <Caption align="center">{t('admin.code.until', { when: format.dateTime(expiresAt) })}</Caption>
      </Card>
      <Text>{t('admin.code.hint', { link: t('auth.reset.link') })}</Text>
    </Sheet>
  );
}
