import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from '@rneui/themed';
import { StyleSheet } from 'react-native';

/** Gives the hook for a sheet that `make(theme)` describes. The kit's own builds it again for each part that mounts. */
export function makeStyles(make) {
  const sheetOf = weakMapMemoize((theme) => StyleSheet.create(make(theme)));

  return function useStyles() {
    return sheetOf(useTheme().theme);
  };
}
