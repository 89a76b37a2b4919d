import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RequirePremium } from '@/components/premium/RequirePremium';
import { useServices } from '@/components/shell/AppProviders';
import { SignInActions } from '@/components/sync/SignInActions';
import { SignInBenefits } from '@/components/sync/SignInBenefits';
import { StackScreen } from '@/components/ui/StackScreen';
import { useAppSelector } from '@/lib/store/hooks';
import { selectSession } from '@/lib/store/sync/syncSelectors';

export default function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const session = useAppSelector(selectSession);
  if (session || !sync) return <Redirect href="/sync" />;

  return (
    <RequirePremium reason="sync">
      <StackScreen title={t('sync.title')} footer={<SignInActions />}>
        <SignInBenefits />
      </StackScreen>
    </RequirePremium>
  );
}
