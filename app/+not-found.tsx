import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageScreen } from '@/components/shell/MessageScreen';
import { useAppSelector } from '@/lib/store/hooks';
import { selectIsFirstRun } from '@/lib/store/selectors';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  const isFirstRun = useAppSelector(selectIsFirstRun);
  return (
    <MessageScreen
      title={t('errors.notFoundTitle')}
      message={t('errors.notFoundMessage')}
      actionLabel={t('errors.openDashboard')}
      onAction={() => router.dismissTo(isFirstRun ? '/onboarding' : '/')}
    />
  );
}
