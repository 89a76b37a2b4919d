import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddCommitment } from '@/components/premium/premiumNavigation';
import { Button } from '@/components/ui/Button';
import { GradientCard } from '@/components/ui/Card';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { gradients } from '@/constants/colors';

export function EmptySummary(): ReactElement {
  const { t } = useTranslation();
  const addCommitment = useAddCommitment();
  return (
    <StackScreen title={t('reports.summary.title')}>
      <GradientCard gradient={gradients.welcome}>
        <MascotMessage
          mood="greeting"
          title={t('reports.summary.emptyTitle')}
          message={t('reports.summary.emptyMessage')}
        >
          <Button label={t('common.addCommitment')} icon="add" onPress={() => addCommitment()} />
        </MascotMessage>
      </GradientCard>
    </StackScreen>
  );
}
