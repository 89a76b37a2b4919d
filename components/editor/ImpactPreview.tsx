import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { BAND_MOODS, type Mood } from '@/lib/mascot/artwork';
import { findMainImpact, getImpactPreview } from '@/lib/planning/impactPreview';
import { useFormatter } from '@/lib/store/hooks';

import { useEditorForm } from './EditorContext';
import { describeImpact, describeMissingImpact } from './impactText';
import { ImpactColumn, ImpactRow } from './MonthImpact';

const MASCOT_SIZE = 68;

/** "Can I afford it?": the months that the form changes, before and after. */
export function ImpactPreview(): ReactElement | null {
  const { t } = useTranslation();
  const { formatRelativeMonth } = useFormatter();
  const form = useEditorForm();
  const { plan, draft } = form;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const preview = draft && getImpactPreview(plan, draft);
  const mainImpact = preview && findMainImpact(preview);

  if (!preview || !mainImpact) {
    const message = describeMissingImpact(t, form);
    if (message === null || isKeyboardVisible) return null;
    return (
      <MascotPanel mood="greeting">
        <AppText variant="secondary" color={colors.textSecondary}>
          {message}
        </AppText>
      </MascotPanel>
    );
  }

  const { month, band } = mainImpact.after;
  const headline = describeImpact(t, mainImpact, formatRelativeMonth(month, plan.currentMonth));
  if (isKeyboardVisible)
    return <ImpactRow impact={mainImpact} title={band ? headline : undefined} />;
  return (
    <MascotPanel mood={band ? BAND_MOODS[band] : 'neutral'}>
      <AppText isBold aria-live="polite">
        {headline}
      </AppText>
      <View style={band && styles.columns}>
        {preview.months.map((impact) =>
          band ? (
            <ImpactColumn key={impact.after.month} impact={impact} />
          ) : (
            <ImpactRow key={impact.after.month} impact={impact} />
          ),
        )}
      </View>
    </MascotPanel>
  );
}

function MascotPanel({ mood, children }: { mood: Mood; children: ReactNode }): ReactElement {
  const isCompact = useIsCompact();
  return (
    <View style={styles.panel}>
      {!isCompact && <Mascot mood={mood} size={MASCOT_SIZE} />}
      <View style={styles.panelContent}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  panelContent: { flex: 1, gap: 2, paddingLeft: spacing.xs, paddingBottom: spacing.xs },
  columns: { flexDirection: 'row', gap: spacing.xs },
});
