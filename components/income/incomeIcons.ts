import { tones } from '@/constants/colors';
import type { TonedIcon } from '@/constants/icons';
import type { IncomeEntry } from '@/lib/planning/income';

export const INCOME_ICONS: Record<IncomeEntry['kind'], TonedIcon> = {
  base: { icon: 'wallet', tone: tones.green },
  change: { icon: 'trending-up', tone: tones.blue },
  override: { icon: 'gift', tone: tones.pink },
};
