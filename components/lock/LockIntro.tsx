import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { tones } from '@/constants/colors';

import { LockHero } from './LockHero';
import { NOTIFICATIONS_TILE, PIN_TILE } from './lockTiles';

/** Says what the lock does, while it is off. */
export function LockIntro(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <LockHero title={t('lock.intro.title')} message={t('lock.intro.message')} />
      <ListGroup>
        <ListRow
          tile={PIN_TILE}
          label={t('lock.intro.timeoutTitle')}
          description={t('lock.intro.timeoutMessage')}
        />
        <ListRow
          tile={NOTIFICATIONS_TILE}
          label={t('lock.intro.amountsTitle')}
          description={t('lock.intro.amountsMessage')}
        />
        <ListRow
          tile={{ icon: 'eye-off', tone: tones.blue }}
          label={t('lock.intro.switcherTitle')}
          description={t('lock.intro.switcherMessage')}
        />
      </ListGroup>
    </>
  );
}
