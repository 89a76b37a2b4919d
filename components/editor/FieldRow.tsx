import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

interface Props {
  children: [ReactElement, ReactElement];
  /** Gives each field the full width, for values that half of it would clip. */
  isStacked?: boolean;
}

/** Two fields side by side. */
export function FieldRow({ children: [firstField, secondField], isStacked }: Props): ReactElement {
  const cellStyle = !isStacked && styles.cell;
  return (
    <View style={[styles.fields, !isStacked && styles.row]}>
      <View style={cellStyle}>{firstField}</View>
      <View style={cellStyle}>{secondField}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  row: { flexDirection: 'row' },
  cell: { flex: 1 },
});
