import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAddCommitment } from '@/components/premium/premiumNavigation';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { bandGradients, colors, gradients, type Gradient } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { Month } from '@/lib/planning/month';
import { countRangeMonths, type MonthRange } from '@/lib/reports/monthRange';
import { MAX_PDF_ROW_COUNT, type ReportFormat, type ReportSize } from '@/lib/reports/reportRows';
import { buildFileName } from '@/lib/reports/reportText';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectReportLocale } from '@/lib/store/reports/selectors';
import { selectActiveProfile } from '@/lib/store/selectors';

import { FileThumbnail } from './FileThumbnail';

const MASCOT_SIZE = 112;

interface FileCardProps {
  range: MonthRange;
  format: ReportFormat;
  size: ReportSize;
}

/** Describes the file that the current options would produce. */
export function FileCard({ range, format, size }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const profile = useAppSelector(selectActiveProfile);
  const locale = useAppSelector(selectReportLocale);
  const monthCountText = t('reports.monthCount', { count: countRangeMonths(range) });
  const rowCountText = size.isOverPdfLimit
    ? t('reports.export.manyPayments', { limit: MAX_PDF_ROW_COUNT })
    : t('reports.paymentCount', { count: size.rowCount });
  return (
    <ExportCard gradient={gradients.welcome}>
      <FileThumbnail range={range} format={format} />
      <AppText variant="heading" isCentered>{`${monthCountText} · ${rowCountText}`}</AppText>
      <AppText variant="secondary" color={colors.textSecondary} isCentered>
        {t(`reports.export.contents.${format}`)}
      </AppText>
      <AppText variant="caption" color={colors.link} isCentered>
        {buildFileName(profile.name, range, format, locale)}
      </AppText>
    </ExportCard>
  );
}

export function EmptyRangeCard(): ReactElement {
  const { t } = useTranslation();
  const addCommitment = useAddCommitment();
  return (
    <ExportCard gradient={gradients.welcome}>
      <MascotMessage
        mood="greeting"
        mascotSize={MASCOT_SIZE}
        title={t('reports.export.emptyTitle')}
        message={t('reports.export.emptyMessage')}
      />
      <Button label={t('common.addCommitment')} variant="link" onPress={() => addCommitment()} />
    </ExportCard>
  );
}

interface PdfLimitCardProps {
  lastPdfMonth: Month | null;
  onShorten: (lastMonth: Month) => void;
}

export function PdfLimitCard({ lastPdfMonth, onShorten }: PdfLimitCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  return (
    <ExportCard gradient={bandGradients.yellow}>
      <MascotMessage
        mood="neutral"
        mascotSize={MASCOT_SIZE}
        title={t('reports.export.tooLongTitle')}
        message={t('reports.export.tooLongMessage', { limit: MAX_PDF_ROW_COUNT })}
      />
      {lastPdfMonth !== null && (
        <Button
          label={t('reports.export.shorten', { month: formatMonth(lastPdfMonth) })}
          variant="link"
          onPress={() => onShorten(lastPdfMonth)}
        />
      )}
    </ExportCard>
  );
}

export function FailureCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <ExportCard gradient={bandGradients.coral}>
      <MascotMessage
        mood="worried"
        mascotSize={MASCOT_SIZE}
        title={t('reports.export.failedTitle')}
        message={t('reports.export.failedMessage')}
      />
    </ExportCard>
  );
}

function ExportCard({
  gradient,
  children,
}: {
  gradient: Gradient;
  children: ReactNode;
}): ReactElement {
  return (
    <GradientCard gradient={gradient} aria-live="polite" style={styles.card}>
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  // One height for every state, so that the controls below do not move when the state changes.
  card: { minHeight: 288, justifyContent: 'center', gap: spacing.xs },
});
