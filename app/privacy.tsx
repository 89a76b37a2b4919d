import type { ReactElement } from 'react';

import { LegalScreen } from '@/components/legal/LegalScreen';

export default function PrivacyScreen(): ReactElement {
  return <LegalScreen documentId="privacy" />;
}
