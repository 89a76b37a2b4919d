import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import { GUTTER, radius, spacing } from '@/constants/layout';

import { AppModal, type ModalProps } from './AppModal';
import { AppText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  tile?: TonedIcon;
  /** Stays pinned below the scrolling `children`. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function Sheet({
  isVisible,
  onHidden,
  ...panelProps
}: ModalProps & SheetPanelProps): ReactElement {
  return (
    <AppModal
      isVisible={isVisible}
      onClose={panelProps.onClose}
      onHidden={onHidden}
      label={panelProps.title}
      position="bottom"
    >
      <SheetPanel {...panelProps} />
    </AppModal>
  );
}

export function SheetPanel({
  title,
  subtitle,
  tile,
  footer,
  onClose,
  children,
}: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.header}>
        {tile && <IconTile {...tile} size={48} />}
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText variant="secondary" color={colors.textTertiary}>
              {subtitle}
            </AppText>
          )}
        </View>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <Footer>{footer}</Footer>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: GUTTER,
    paddingTop: spacing.xl,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: GUTTER, paddingBottom: spacing.xs },
});
