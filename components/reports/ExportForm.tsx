import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StackScreen } from '@/components/ui/StackScreen';
import { createRange, type MonthRange } from '@/lib/reports/monthRange';
import { measureReport, type ReportFormat } from '@/lib/reports/reportRows';
import { usePlan } from '@/lib/store/hooks';

import { EmptyRangeCard, FailureCard, FileCard, PdfLimitCard } from './ExportCards';
import { ExportProgressView } from './ExportProgressView';
import { RangeFields } from './RangeFields';
import { useExport } from './useExport';

const FORMATS: ReportFormat[] = ['pdf', 'csv'];
const DEFAULT_MONTH_COUNT = 12;

export function ExportForm(): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const [format, setFormat] = useState<ReportFormat>('pdf');
  const [range, setRange] = useState(createRange(plan.currentMonth, DEFAULT_MONTH_COUNT));
  const { state, startExport, resetExport } = useExport();
  const size = useMemo(() => measureReport(plan, range), [plan, range]);
  const isEmpty = !size.isOverPdfLimit && size.rowCount === 0;
  const isTooLong = format === 'pdf' && size.isOverPdfLimit;
  const hasFailed = state.status === 'failed';

  function changeFormat(nextFormat: ReportFormat): void {
    resetExport();
    setFormat(nextFormat);
  }

  function changeRange(nextRange: MonthRange): void {
    resetExport();
    setRange(nextRange);
  }

  function renderCard(): ReactElement {
    if (hasFailed) return <FailureCard />;
    if (isEmpty) return <EmptyRangeCard />;
    if (isTooLong) {
      return (
        <PdfLimitCard
          lastPdfMonth={size.lastPdfMonth}
          onShorten={(lastMonth) => changeRange({ ...range, lastMonth })}
        />
      );
    }
    return <FileCard range={range} format={format} size={size} />;
  }

  function renderAction(): ReactElement {
    if (isTooLong)
      return (
        <Button
          label={t('reports.export.switchToCsv')}
          icon="swap-horizontal"
          onPress={() => changeFormat('csv')}
        />
      );
    return (
      <Button
        label={hasFailed ? t('common.retry') : t(`reports.export.start.${format}`)}
        icon={hasFailed ? 'refresh' : 'share-outline'}
        isDisabled={isEmpty}
        isLoading={state.status === 'starting' || state.status === 'sharing'}
        onPress={() => void startExport(range, format)}
      />
    );
  }

  if (state.status === 'writing' || state.status === 'printing') {
    return (
      <StackScreen title={t('reports.export.title')}>
        <ExportProgressView progress={state} onCancel={resetExport} />
      </StackScreen>
    );
  }

  return (
    <StackScreen title={t('reports.export.title')} footer={renderAction()}>
      <SegmentedControl
        label={t('reports.export.formatLabel')}
        options={FORMATS.map((value) => ({ value, label: t(`reports.export.format.${value}`) }))}
        value={format}
        onChange={changeFormat}
      />
      {renderCard()}
      <RangeFields range={range} onChange={changeRange} />
    </StackScreen>
  );
}
