import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { colors, tones } from '@/constants/colors';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { signIn, type SignInFailure } from '@/lib/store/sync/sessionThunks';
import { selectSync } from '@/lib/store/sync/syncSelectors';

export function SignInActions(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOnline } = useAppSelector(selectSync);
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [lastFailure, setLastFailure] = useState<SignInFailure | null>(null);
  const failure = isOnline ? lastFailure : 'offline';

  async function requestSignIn(): Promise<void> {
    setLastFailure(null);
    setIsSigningIn(true);
    setLastFailure(await dispatch(signIn()));
    setIsSigningIn(false);
  }

  return (
    <>
      {failure !== null && (
        <View role="alert" aria-live="polite">
          <FailureBanner failure={failure} />
        </View>
      )}
      <Button
        label={t(isSigningIn ? 'sync.signIn.inProgress' : 'sync.signIn.continue')}
        icon="logo-google"
        isLoading={isSigningIn}
        isDisabled={!isOnline}
        onPress={() => void requestSignIn()}
      />
      <AppText variant="secondary" color={colors.textTertiary} isCentered>
        {t('sync.signIn.privacy')}
      </AppText>
    </>
  );
}

function FailureBanner({ failure }: { failure: SignInFailure }): ReactElement {
  const { t } = useTranslation();
  if (failure === 'offline')
    return <Banner icon="cloud-offline" tone={tones.yellow} message={t('sync.signIn.offline')} />;
  if (failure === 'cancelled')
    return (
      <Banner icon="information-circle" tone={tones.blue} message={t('sync.signIn.cancelled')} />
    );

  const message = t(failure === 'google' ? 'sync.signIn.google' : `sync.failure.${failure}`);
  return <Banner icon="alert-circle" tone={tones.coral} message={message} />;
}
