import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { colors } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { spacing } from '@/constants/layout';

interface Props {
  tile: TonedIcon;
  title: string;
  caption: string;
  /** Offsets from the edges of the `IllustrationCanvas`. */
  position: Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>;
  rotationDegrees: number;
}

/** Part of a picture, so its text scales with the canvas and not with the system font. */
export function FloatingLabel({
  tile,
  title,
  caption,
  position,
  rotationDegrees,
}: Props): ReactElement {
  return (
    <Card style={[styles.label, position, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
      <IconTile {...tile} size={36} />
      <View>
        <AppText isBold allowFontScaling={false}>
          {title}
        </AppText>
        <AppText variant="secondary" color={colors.textTertiary} allowFontScaling={false}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
});
