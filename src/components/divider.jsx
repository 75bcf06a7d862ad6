import { Divider as ElementsDivider } from '@rneui/themed';
import { memo } from 'react';

import { space } from '#src/theme/metrics.js';
import { useColors } from '#src/theme/use-colors.js';

export const Divider = memo(function Divider({ inset }) {
  const colors = useColors();

  return <ElementsDivider color={colors.hairline} style={{ marginHorizontal: inset ? space(3.5) : 0 }} width={1} />;
});
