import { createReportLocale } from '@/lib/reports/reportText';

import { createAppSelector, selectFormatter } from '../selectors';

export const selectReportLocale = createAppSelector([selectFormatter], createReportLocale);
