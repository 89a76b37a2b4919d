import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAddCommitment } from '@/components/premium/premiumNavigation';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useTabBarOffset } from '@/components/ui/useTabBarInset';
import { colors, gradients } from '@/constants/colors';
import { MIN_TOUCH_SIZE, radius, shadows, spacing, TAB_BAR_HEIGHT } from '@/constants/layout';

const TAB_ICONS = {
  index: 'home',
  timeline: 'calendar',
  commitments: 'receipt',
  settings: 'settings',
} as const;
const ADD_BUTTON_SIZE = 58;

type TabName = keyof typeof TAB_ICONS;

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useTabBarOffset();
  const addCommitment = useAddCommitment();

  function renderTab(name: TabName): ReactElement {
    const isSelected = state.routes[state.index].name === name;
    const color = isSelected ? colors.link : colors.textTertiary;
    return (
      <AppPressable
        role="tab"
        aria-selected={isSelected}
        aria-label={t(`tabs.${name}`)}
        haptic="light"
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={23}
          color={color}
        />
        <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
          {t(`tabs.${name}`)}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom }]}>
      <LinearGradient colors={gradients.fadeOut} locations={[0, 0.6]} style={styles.fade} />
      <View role="tablist" style={styles.bar}>
        <View style={styles.half}>
          {renderTab('index')}
          {renderTab('timeline')}
        </View>
        <View style={styles.half}>
          {renderTab('commitments')}
          {renderTab('settings')}
        </View>
      </View>
      <AppPressable
        aria-label={t('common.addCommitment')}
        haptic="medium"
        onPress={() => addCommitment()}
        style={styles.addButton}
      >
        <LinearGradient colors={gradients.addButton} style={styles.addButtonFace}>
          <Icon name="add" size={30} color={colors.textInverse} />
        </LinearGradient>
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps the raised button within the container, where Android delivers its touches.
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: spacing.md,
    paddingTop: 18,
    pointerEvents: 'box-none',
  },
  fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  bar: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    gap: spacing.xxxl,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  half: { flex: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  addButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.brand,
  },
  addButtonFace: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
