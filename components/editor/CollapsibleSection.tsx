import { use, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { fieldStyles } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { LIST_PADDING, spacing } from '@/constants/layout';

import { ScrollToViewContext } from './EditorLayout';

interface Props {
  icon: IconName;
  title: string;
  summary?: string;
  /** Expands the section, because a save was refused for one of its fields. */
  hasRejectedField: boolean;
  children: ReactNode;
}

export function CollapsibleSection({
  icon,
  title,
  summary,
  hasRejectedField,
  children,
}: Props): ReactElement {
  const scrollToView = use(ScrollToViewContext);
  const sectionRef = useRef<View>(null);
  const [expandedBy, setExpandedBy] = useState<'user' | 'error' | null>(null);
  const isExpanded = expandedBy !== null;
  if (hasRejectedField && !isExpanded) setExpandedBy('error');

  // The fields would otherwise open below the fold. A rejected field scrolls to itself.
  useEffect(() => {
    if (expandedBy === 'user' && sectionRef.current) scrollToView(sectionRef.current);
  }, [expandedBy, scrollToView]);

  return (
    <View ref={sectionRef} style={fieldStyles.box}>
      <AppPressable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setExpandedBy(isExpanded ? null : 'user')}
        style={styles.header}
      >
        <Icon name={icon} color={colors.textSecondary} />
        <View style={styles.texts}>
          <AppText style={styles.title}>{title}</AppText>
          {summary !== undefined && !isExpanded && (
            <AppText variant="secondary" color={colors.textTertiary}>
              {summary}
            </AppText>
          )}
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
      </AppPressable>
      {isExpanded && <View style={styles.content}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  // The summary drops below the title when both do not fit.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  title: { flexShrink: 1 },
  content: { gap: spacing.md, paddingBottom: LIST_PADDING },
});
