import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Gauge } from '@/components/dashboard/Gauge';
import { Mascot } from '@/components/mascot/Mascot';
import { AppText } from '@/components/ui/AppText';
import { tones } from '@/constants/colors';
import { bandIcons, typeIcons } from '@/constants/icons';
import { capitalizeText } from '@/lib/i18n/dateFormatter';
import { formatPercent } from '@/lib/i18n/formatter';
import { addMonths } from '@/lib/planning/month';
import { useAppSelector, useFormatter } from '@/lib/store/hooks';
import { selectCurrentMonth } from '@/lib/store/selectors';

import { FloatingLabel } from './FloatingLabel';

export function CommitmentsIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <>
      <Mascot mood="greeting" size={244} />
      <FloatingLabel
        tile={typeIcons.recurring}
        title={t('template.rent')}
        caption={t('onboarding.sample.everyMonth')}
        position={{ top: 18, left: 16 }}
        rotationDegrees={-6}
      />
      <FloatingLabel
        tile={typeIcons.installment}
        title={t('onboarding.sample.phone')}
        caption="11/12"
        position={{ top: 46, right: 16 }}
        rotationDegrees={6}
      />
      <FloatingLabel
        tile={typeIcons.variable}
        title={t('template.electricity')}
        caption={`≈ ${formatMoney(24_000)}`}
        position={{ bottom: 18, left: 24 }}
        rotationDegrees={4}
      />
    </>
  );
}

export function GaugeIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatMonthName } = useFormatter();
  const nextMonth = addMonths(useAppSelector(selectCurrentMonth), 1);
  return (
    <>
      <Gauge percent={42} color={tones.green.fill} mood="happy" width={236} />
      <AppText variant="amount" color={tones.green.text} allowFontScaling={false}>
        {formatPercent(42)}
      </AppText>
      <FloatingLabel
        tile={{ icon: bandIcons.green, tone: tones.green }}
        title={capitalizeText(formatMonthName(nextMonth))}
        caption={t('band.green')}
        position={{ top: 14, left: 16 }}
        rotationDegrees={-6}
      />
      <FloatingLabel
        tile={typeIcons.installment}
        title={t('onboarding.sample.lastInstallment')}
        caption={t('onboarding.sample.freed', { amount: formatMoney(31_600) })}
        position={{ bottom: 14, right: 18 }}
        rotationDegrees={-4}
      />
    </>
  );
}

export function RemindersIllustration(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <>
      <Mascot mood="sleeping" size={232} />
      <FloatingLabel
        tile={{ icon: 'notifications', tone: tones.yellow }}
        title={t('onboarding.sample.reminder')}
        caption={formatMoney(185_000)}
        position={{ top: 14, right: 28 }}
        rotationDegrees={3}
      />
      <FloatingLabel
        tile={{ icon: 'checkmark-circle', tone: tones.green }}
        title={t('template.internet')}
        caption={t('onboarding.sample.paid')}
        position={{ bottom: 40, left: 14 }}
        rotationDegrees={6}
      />
      <FloatingLabel
        tile={{ icon: 'lock-closed', tone: tones.blue }}
        title={t('onboarding.sample.private')}
        caption={t('onboarding.sample.offline')}
        position={{ bottom: 16, right: 18 }}
        rotationDegrees={-5}
      />
    </>
  );
}
