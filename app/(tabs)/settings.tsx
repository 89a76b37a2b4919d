import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppLockRow } from '@/components/lock/AppLockRow';
import { PremiumCard } from '@/components/premium/PremiumCard';
import { RestorePurchasesRow } from '@/components/premium/RestorePurchasesRow';
import { DeleteAllDataRow } from '@/components/privacy/DeleteAllDataRow';
import { ProfilesRow } from '@/components/profiles/ProfilesRow';
import { RemindersRow } from '@/components/reminders/RemindersRow';
import { ExportRow, ShareSummaryRow } from '@/components/reports/SettingsRows';
import { CurrencyRow } from '@/components/settings/CurrencyRow';
import { HolidaysRow } from '@/components/settings/HolidaysRow';
import { IncomeRow } from '@/components/settings/IncomeRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { SyncRow } from '@/components/sync/SyncRow';
import { AppText } from '@/components/ui/AppText';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TabScreen, TabScrollView } from '@/components/ui/TabScreen';
import { colors, tones } from '@/constants/colors';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('tabs.settings')}>
      <TabScrollView>
        <PremiumCard />
        <ListGroup title={t('settings.sections.planning')}>
          <IncomeRow />
          <CurrencyRow />
          <RemindersRow />
          <HolidaysRow />
        </ListGroup>
        <ListGroup title={t('settings.sections.premium')}>
          <ProfilesRow />
          <SyncRow />
          <ExportRow />
          <ShareSummaryRow />
          <RestorePurchasesRow />
        </ListGroup>
        <ListGroup title={t('settings.sections.privacy')}>
          <AppLockRow />
          <DeleteAllDataRow />
        </ListGroup>
        <ListGroup title={t('settings.sections.app')}>
          <LanguageRow />
          <ListRow
            label={t('settings.terms')}
            tile={{ icon: 'document-text', tone: tones.slate }}
            onPress={() => router.navigate('/terms')}
          />
          <ListRow
            label={t('settings.privacyPolicy')}
            tile={{ icon: 'shield-checkmark', tone: tones.slate }}
            onPress={() => router.navigate('/privacy')}
          />
        </ListGroup>
        <AppText variant="secondary" color={colors.textTertiary} isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </TabScrollView>
    </TabScreen>
  );
}
