import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionLabel, useStyles } from '../../../components';
import { chartSheetStyles } from '../styles/sheets.styles';

interface Props {
  title: string;
  children: ReactNode;
}

/** Rows under a label, in a sheet without side margins. */
export function SheetSection({ title, children }: Props) {
  const styles = useStyles(chartSheetStyles);
  return (
    <View role="group" aria-label={title}>
      <View style={styles.inset}>
        <SectionLabel>{title}</SectionLabel>
      </View>
      {children}
    </View>
  );
}
