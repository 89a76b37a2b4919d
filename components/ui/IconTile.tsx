import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TonedIcon } from '@/constants/icons';

import { Icon } from './Icon';

export function IconTile({ icon, tone, size = 40 }: TonedIcon & { size?: number }): ReactElement {
  const shape = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: tone.tint };
  return (
    <View style={[styles.tile, shape]}>
      <Icon name={icon} size={size / 2 + 1} color={tone.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
