import { useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { spacing } from '@/constants/layout';
import { logFailure } from '@/lib/logging';
import type { Summary } from '@/lib/reports/summary';
import { useAppDispatch } from '@/lib/store/hooks';
import { shareSummaryImage, shareSummaryText } from '@/lib/store/reports/reportThunks';
import { showErrorToast } from '@/lib/store/toastSlice';

type SummaryFormat = 'image' | 'text';

interface Props {
  summary: Summary;
  cardRef: RefObject<View | null>;
  isDisabled: boolean;
}

/** Two actions, because Android's share sheet takes either a file or text. */
export function SummaryActions({ summary, cardRef, isDisabled }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCompact = useIsCompact();
  const [pendingFormat, setPendingFormat] = useState<SummaryFormat | null>(null);

  async function shareSummary(format: SummaryFormat): Promise<void> {
    // Android rejects a second share while the first is open.
    if (pendingFormat !== null || !cardRef.current) return;
    setPendingFormat(format);
    try {
      await dispatch(
        format === 'image'
          ? shareSummaryImage(summary, cardRef.current)
          : shareSummaryText(summary),
      );
    } catch (error) {
      logFailure('Sharing the summary', error);
      dispatch(showErrorToast(t('reports.summary.failed')));
    }
    setPendingFormat(null);
  }

  return (
    <View style={styles.row}>
      <Button
        label={t(isCompact ? 'reports.summary.text' : 'reports.summary.shareText')}
        variant="secondary"
        isLoading={pendingFormat === 'text'}
        isDisabled={isDisabled}
        onPress={() => void shareSummary('text')}
        style={styles.button}
      />
      <Button
        label={t(isCompact ? 'reports.summary.image' : 'reports.summary.shareImage')}
        icon="share-outline"
        isLoading={pendingFormat === 'image'}
        isDisabled={isDisabled}
        onPress={() => void shareSummary('image')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
