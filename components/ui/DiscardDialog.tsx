import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from './Dialog';

interface Props {
  isVisible: boolean;
  onClose: () => void;
  onDiscard: () => void;
}

export function DiscardDialog({ onDiscard, ...modalProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      {...modalProps}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      cancelLabel={t('common.keepEditing')}
      actions={[{ label: t('common.discard'), variant: 'danger', onPress: onDiscard }]}
    />
  );
}
