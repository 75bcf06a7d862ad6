import { Span, Text } from '#src/components/text.jsx';

const inFours = (digits) => digits.match(/.{1,4}/g)?.join(' ');

/** In groups, to be copied by hand. The first 16 digits stand out, since they are enough for a later check. */
export function HashText({ hash }) {
  return (
    <Text selectable tone="secondary">
      <Span tone="text" weight="bold">
        {inFours(hash.slice(0, 16))}
      </Span>{' '}
      {inFours(hash.slice(16))}
    </Text>
  );
}
