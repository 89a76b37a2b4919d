import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { ReadOnlyBanner } from '@/components/premium/ReadOnlyBanner';
import { Banner } from '@/components/ui/Banner';
import { tones } from '@/constants/colors';

import { useEditorForm } from './EditorContext';

/** Says why the record cannot be edited freely, if that is so. */
export function EditorNotice({ isDeleted }: { isDeleted: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { isReadOnly, isScheduleLocked } = useEditorForm();

  if (isDeleted)
    return <Banner icon="trash" tone={tones.yellow} message={t('editor.deletedElsewhere')} />;
  if (isReadOnly) return <ReadOnlyBanner onUnlock={() => openPaywall('readOnly')} />;
  if (!isScheduleLocked) return null;
  return <Banner icon="lock-closed" tone={tones.blue} message={t('editor.scheduleLocked')} />;
}
