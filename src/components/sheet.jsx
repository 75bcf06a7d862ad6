import { View } from 'react-native';

import { ConfirmOutlet } from '#src/confirm/confirm-outlet.jsx';
import { confirmDiscard } from '#src/confirm/confirm.js';
import { useWords } from '#src/i18n/use-words.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { radius, size, space } from '#src/theme/metrics.js';

import { Footer } from './frame/footer.jsx';
import { Overlay } from './frame/overlay.jsx';
import { ScrollArea, ScrollContext } from './frame/scroll-area.jsx';
import { IconButton } from './icon-button.jsx';
import { Column } from './layout/column.jsx';
import { Row } from './layout/row.jsx';
import { Caption, Text } from './text.jsx';

/** With `dirty` it asks before closing. `tall` gives it the full height, as `scroll={false}` does for a list of its own. */
export function Sheet({
  children,
  dirty,
  footer,
  onClose,
  scroll = true,
  subtitle,
  tall = !scroll,
  title,
  visible = true,
}) {
  const { t } = useWords();
  const styles = useStyles();

  if (!visible) return null;

  async function close() {
    if (!dirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Overlay label={title} style={[styles.sheet, tall && styles.tall]} onDismiss={close}>
      <Row gap={2} style={styles.header}>
        <Column grow style={subtitle ? styles.titles : null}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Caption>{subtitle}</Caption>
        </Column>
        <IconButton icon="close" label={t('common.close')} onPress={close} />
      </Row>
      {scroll ? (
        <ScrollArea>{children}</ScrollArea>
      ) : (
        <ScrollContext value={null}>
          <View style={styles.tall}>{children}</View>
        </ScrollContext>
      )}
      <Footer>{footer}</Footer>
      <ConfirmOutlet />
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    marginTop: 'auto',
    maxWidth: size.column,
    width: '100%',
  },
  tall: { flex: 1 },
  header: { paddingLeft: space(4), paddingRight: space(1), paddingTop: space(2) },
  titles: { paddingTop: space(1.5) },
}));
