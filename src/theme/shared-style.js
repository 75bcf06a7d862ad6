import { weakMapMemoize } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';

/**
 * For a part that is on screen by the hundred, and whose style follows from a few props with a few values each. Equal
 * arguments give the very same style, which is then neither built nor compared again.
 */
export const sharedStyle = (make) => weakMapMemoize((...choices) => StyleSheet.create({ made: make(...choices) }).made);
