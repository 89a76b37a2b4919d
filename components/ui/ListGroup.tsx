import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { LIST_PADDING, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { Card } from './Card';

interface Props {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A card with a divider between its children. */
export function ListGroup({ title, footnote, children }: Props): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <AppText role="heading" variant="secondary" color={colors.textSecondary} isBold>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {footnote !== undefined && (
        <AppText variant="secondary" color={colors.textTertiary}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: { paddingVertical: 0, paddingHorizontal: LIST_PADDING },
  divider: { borderTopWidth: 1, borderTopColor: colors.inset },
});
