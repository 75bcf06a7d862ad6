import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { FieldError } from '#src/components/field.jsx';
import { ScrollContext } from '#src/components/frame/scroll-area.jsx';

/** An error under a row of fields. It scrolls into view, since the row is often the last thing above the keypad. */
export function RowError({ message }) {
  const scroll = use(ScrollContext);
  const ref = useRef(null);

  useEffect(() => scroll.scrollTo(ref), [message, scroll]);

  return message ? (
    <View ref={ref} collapsable={false}>
      <FieldError message={message} />
    </View>
  ) : null;
}
