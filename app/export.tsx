import type { ReactElement } from 'react';

import { RequirePremium } from '@/components/premium/RequirePremium';
import { ExportForm } from '@/components/reports/ExportForm';

export default function ExportScreen(): ReactElement {
  return (
    <RequirePremium reason="export">
      <ExportForm />
    </RequirePremium>
  );
}
