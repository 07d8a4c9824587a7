import { StyleSheet } from 'react-native';
import type { Theme } from '../../../theme';

export const keepOfflineStyles = ({ space }: Theme) =>
  StyleSheet.create({
    cancel: { marginRight: space.sm },
    progress: { paddingHorizontal: space.md, paddingBottom: space.md },
  });
