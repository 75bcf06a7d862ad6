import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

export function PanelIcon({ name }) {
  return (
    <span aria-hidden className="panel-icon">
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
