import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CommitmentEditor } from '@/components/editor/CommitmentEditor';
import { MessageScreen } from '@/components/shell/MessageScreen';
import { closeScreen } from '@/components/ui/navigation';
import { canAddCommitment, findCommitment } from '@/lib/planning/plan';
import type { Commitment } from '@/lib/planning/records';
import {
  getCommitmentDefaults,
  TEMPLATE_IDS,
  TEMPLATES,
  type TemplateId,
} from '@/lib/planning/templates';
import { usePlan } from '@/lib/store/hooks';

export default function CommitmentScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; templateId?: string }>();
  if (params.id !== 'new') return <StoredCommitment key={params.id} id={params.id} />;
  return <NewCommitment templateId={TEMPLATE_IDS.find((id) => id === params.templateId)} />;
}

// Both components decide once, on opening: a later sync must not take away a half-filled form.

function NewCommitment({ templateId }: { templateId?: TemplateId }): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const [canAdd] = useState(() => canAddCommitment(plan));
  const [commitment] = useState<Commitment>(() => ({
    ...getCommitmentDefaults(plan.today),
    ...(templateId && TEMPLATES[templateId]),
    id: randomUUID(),
    profileId: plan.profile.id,
    name: templateId ? t(`template.${templateId}`) : '',
    amountCents: 0,
    createdAt: 0,
  }));

  if (canAdd) return <CommitmentEditor commitment={commitment} isNew />;
  const nextPath = templateId ? `/commitment/new?templateId=${templateId}` : '/commitment/new';
  return <Redirect href={{ pathname: '/paywall', params: { reason: 'commitments', nextPath } }} />;
}

function StoredCommitment({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const [commitment] = useState(() => findCommitment(plan, id));

  if (commitment) return <CommitmentEditor commitment={commitment} isNew={false} />;
  return (
    <MessageScreen
      title={t('editor.missingTitle')}
      message={t('editor.missingMessage')}
      actionLabel={t('common.back')}
      onAction={closeScreen}
    />
  );
}
