import { createContext, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '#src/theme/metrics.js';

import { Column } from '../layout/column.jsx';
import { memoPart } from '../memo-part.jsx';
import { contentStyle } from './content-style.js';

const MARGIN = space(3);

/** The nearest scrolling area: `scrollTo(ref)`, `scrollToTop()` and `keepInView(ref)`, which returns its undoing. */
export const ScrollContext = createContext(null);

export const ScrollArea = memoPart(function ScrollArea({ children, gap = 3, hero, ref }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewport = useRef({ height: 0, top: 0 });
  const kept = useRef(null);

  const area = useMemo(() => {
    // Moves no further than it must. Of a child taller than the window, the top is what shows.
    function reveal(_x, y, _width, height) {
      const { height: room, top } = viewport.current;
      const next = Math.max(0, Math.min(y - MARGIN, Math.max(top, y + height + MARGIN - room)));

      if (room > 0 && next !== top) scrollRef.current?.scrollTo({ animated: true, y: next });
    }

    // Waits for the redraw, so that an error set by the same press is measured with its field.
    function scrollTo(target) {
      setTimeout(() => contentRef.current && target?.current?.measureLayout(contentRef.current, reveal));
    }

    return {
      scrollTo,
      scrollToTop: () => scrollRef.current?.scrollTo({ animated: false, y: 0 }),
      keepInView(target) {
        kept.current = target;
        scrollTo(target);

        return () => {
          if (kept.current === target) kept.current = null;
        };
      },
    };
  }, []);

  useImperativeHandle(ref, () => area, [area]);

  return (
    <ScrollView
      ref={scrollRef}
      alwaysBounceVertical={false}
      bounces={!hero}
      contentContainerStyle={styles.fill}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        if (kept.current) area.scrollTo(kept.current);
      }}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.fill}>
        {hero}
        <Column gap={gap} style={[contentStyle, !!hero && styles.underHero]}>
          <ScrollContext value={area}>{children}</ScrollContext>
        </Column>
      </View>
    </ScrollView>
  );
});

const styles = StyleSheet.create({ fill: { flexGrow: 1 }, underHero: { paddingHorizontal: space(6) } });
