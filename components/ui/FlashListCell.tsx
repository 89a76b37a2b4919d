import { useFlashListContext } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. The default cell throws when its layout event
 * arrives after the data has shrunk below its index: https://github.com/Shopify/flash-list/issues/2291
 */
export function FlashListCell({
  index,
  onLayout,
  ...viewProps
}: ViewProps & { index: number }): ReactElement {
  const listContext = useFlashListContext();
  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
