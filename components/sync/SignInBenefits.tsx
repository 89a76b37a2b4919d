import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GradientCard } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useIsCompact } from '@/components/ui/useIsCompact';
import { gradients, tones } from '@/constants/colors';

const BENEFITS = [
  { name: 'backup', tile: { icon: 'cloud-done', tone: tones.blue } },
  { name: 'devices', tile: { icon: 'phone-portrait', tone: tones.violet } },
  { name: 'offline', tile: { icon: 'airplane', tone: tones.green } },
] as const;

export function SignInBenefits(): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <>
      <GradientCard gradient={gradients.welcome} style={styles.hero}>
        <MascotMessage
          mood="greeting"
          mascotSize={isCompact ? 88 : 156}
          title={t('sync.signIn.title')}
          message={t('sync.signIn.message')}
        />
      </GradientCard>
      <ListGroup>
        {BENEFITS.map(({ name, tile }) => (
          <ListRow
            key={name}
            label={t(`sync.signIn.${name}Title`)}
            description={t(`sync.signIn.${name}Message`)}
            tile={tile}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center' },
});
