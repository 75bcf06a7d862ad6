import { View } from 'react-native';

import { flexStyle } from './flex-style.js';

export function Column({ align, gap, grow, justify, padding, style, ...props }) {
  return <View style={[flexStyle(gap, padding, align, justify, grow), style]} {...props} />;
}
