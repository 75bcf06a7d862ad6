import { memo } from 'react';
import { View } from 'react-native';

import { severityColors } from '#src/theme/colors.js';
import { makeStyles } from '#src/theme/make-styles.js';
import { markerColors, markerEdge } from '#src/theme/map-colors.js';
import { radius } from '#src/theme/metrics.js';

import { Icon } from '../icon.jsx';
import { Text } from '../text.jsx';
import { MARKER } from './map-metrics.js';

// Larger text would move the disc off its place. The list beside the map grows instead.
const FIXED = { allowFontScaling: false, numberOfLines: 1 };

const fillOf = (severity) => ({ backgroundColor: severityColors[severity].fill });

const Numeral = ({ severity, variant }) => (
  <Text {...FIXED} style={{ color: severityColors[severity].text }} variant={variant}>
    {severity}
  </Text>
);

/** Google turns a marker into a picture of its own box, so nothing here may reach outside it or cast a shadow. */
export const MapMarker = memo(function MapMarker({ icon, label, labelAbove, more, selected, severity, tone = 'post' }) {
  const styles = useStyles();

  return (
    <View collapsable={false} style={[styles.marker, labelAbove && styles.upwards]}>
      <View style={[styles.box, more > 9 && styles.wideBox]}>
        <View style={[styles.edge, !icon && styles.squareEdge, selected && styles.halo]}>
          <View
            style={[styles.disc, icon ? { backgroundColor: markerColors[tone] } : [styles.square, fillOf(severity)]]}
          >
            {icon ? <Icon name={icon} size={20} tone="onFill" /> : <Numeral severity={severity} variant="label" />}
          </View>
        </View>
        {icon && severity ? (
          <View style={[styles.corner, styles.grade, fillOf(severity)]}>
            <Numeral severity={severity} variant="small" />
          </View>
        ) : null}
        {more > 0 ? (
          <View style={[styles.corner, styles.more]}>
            <Text {...FIXED} variant="small">
              {more > 99 ? '99+' : `+${more}`}
            </Text>
          </View>
        ) : null}
      </View>
      {label ? (
        <View style={[styles.label, selected && styles.selectedLabel]}>
          <Text {...FIXED} tone={selected ? 'card' : 'text'} variant="small">
            {label}
          </Text>
        </View>
      ) : null}
    </View>
  );
});

const centred = { alignItems: 'center', justifyContent: 'center' };

const useStyles = makeStyles(({ colors }) => ({
  marker: { alignItems: 'center' },
  upwards: { flexDirection: 'column-reverse' },
  box: { ...centred, height: MARKER.box, width: MARKER.width },
  wideBox: { width: MARKER.width + 12 },
  edge: { backgroundColor: markerEdge, borderRadius: MARKER.box / 2, padding: 1 },
  squareEdge: { borderRadius: radius.card },
  halo: { backgroundColor: colors.primary, padding: 4 },
  disc: {
    ...centred,
    borderColor: colors.onFill,
    borderRadius: MARKER.disc / 2,
    borderWidth: 2,
    height: MARKER.disc,
    width: MARKER.disc,
  },
  square: { borderRadius: radius.control, height: 32, width: 32 },
  corner: { ...centred, borderWidth: 1, height: 20, minWidth: 20, paddingHorizontal: 3, position: 'absolute', top: 0 },
  grade: { borderColor: colors.onFill, borderRadius: 6, left: 0 },
  more: { backgroundColor: colors.card, borderColor: colors.border, borderRadius: 10, right: 0 },
  label: {
    ...centred,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderRadius: radius.badge,
    borderWidth: 1,
    height: MARKER.labelHeight,
    maxWidth: MARKER.labelWidth,
    paddingHorizontal: MARKER.labelPadding - 1,
  },
  selectedLabel: { backgroundColor: colors.text, borderColor: colors.text },
}));
