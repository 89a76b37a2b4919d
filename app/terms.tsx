import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';

export default function TermsScreen(): ReactElement {
  return <LegalScreen documentId="terms" />;
}
