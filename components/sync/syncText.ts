import { useTranslation } from 'react-i18next';

import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { addDays, getLocalDate } from '@/lib/planning/date';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectToday } from '@/lib/store/selectors';
import { selectHasRejections, selectSyncPhase } from '@/lib/store/sync/syncSelectors';

export function usePhaseText(): string {
  const { t } = useTranslation();
  const phase = useAppSelector(selectSyncPhase);
  const hasRejections = useAppSelector(selectHasRejections);
  return t(phase === 'synced' && hasRejections ? 'sync.rejected.status' : `sync.phase.${phase}`);
}

/** `Last synced 09:38` today, otherwise `Last synced yesterday` or `Last synced Jan 5`. */
export function useLastSyncText(): string {
  const { t } = useTranslation();
  const formatDay = useDayFormat();
  const today = useAppSelector(selectToday);
  const lastSyncAt = useAppSelector((state) => state.sync.lastSyncAt);
  if (lastSyncAt === null) return t('sync.neverSynced');

  const instant = new Date(lastSyncAt);
  const time = getLocalDate(instant) === today ? formatClockTime(instant) : formatDay(instant);
  return t('sync.lastSynced', { time });
}

/** Returns a function that formats a timestamp as `Today, 09:38` or `Jan 5, 09:38`. */
export function useTimestampFormat(): (timestampMs: number) => string {
  const formatDay = useDayFormat();
  return (timestampMs) => {
    const instant = new Date(timestampMs);
    return `${capitalizeText(formatDay(instant))}, ${formatClockTime(instant)}`;
  };
}

function useDayFormat(): (instant: Date) => string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatter();
  const today = useAppSelector(selectToday);
  return (instant) => {
    const date = getLocalDate(instant);
    if (date === today) return t('sync.time.today');
    return date === addDays(today, -1) ? t('sync.time.yesterday') : formatShortDate(date);
  };
}

function formatClockTime(instant: Date): string {
  return [instant.getHours(), instant.getMinutes()]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
