import { radius, size } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

/** The outline that every field shares. Its padding gives way to the thicker border, so the text never shifts. */
export function useFieldBox({ focused, invalid }) {
  const colors = useColors();

  const borderWidth = focused || invalid ? 2 : 1;
  const validBorder = focused ? colors.primary : colors.border;

  return {
    alignItems: 'center',
    backgroundColor: invalid ? colors.dangerTint : colors.card,
    borderColor: invalid ? colors.danger : validBorder,
    borderRadius: radius.control,
    borderWidth,
    flexDirection: 'row',
    minHeight: size.control,
    padding: 2 - borderWidth,
  };
}
