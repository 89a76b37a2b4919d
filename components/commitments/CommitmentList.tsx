import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { openPaywall } from '@/components/premium/premiumNavigation';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FlashListCell } from '@/components/ui/FlashListCell';
import { MascotMessage } from '@/components/ui/MascotMessage';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { colors, tones } from '@/constants/colors';
import { GUTTER, LIST_DRAW_DISTANCE, spacing } from '@/constants/layout';
import { FREE_COMMITMENT_LIMIT } from '@/lib/planning/freeTier';
import type { Plan } from '@/lib/planning/plan';
import type { CommitmentType } from '@/lib/planning/records';
import { searchCommitments } from '@/lib/planning/search';

import { CommitmentCard } from './CommitmentCard';
import { listCommitmentItems, sortByPrice, type CommitmentItem } from './commitmentItems';
import { SearchField } from './SearchField';
import { TypeFilter } from './TypeFilter';

export const CommitmentList = memo(function CommitmentList({ plan }: { plan: Plan }): ReactElement {
  const paddingBottom = useTabBarInset();
  const listRef = useRef<FlashListRef<CommitmentItem>>(null);
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState<CommitmentType | null>(null);
  const { commitments, currentMonth } = plan;

  const sortedCommitments = useMemo(
    () => sortByPrice(commitments, currentMonth),
    [commitments, currentMonth],
  );
  const items = useMemo(() => {
    const matches = searchCommitments(sortedCommitments, query).filter(
      ({ type }) => selectedType === null || type === selectedType,
    );
    return listCommitmentItems(matches, currentMonth);
  }, [sortedCommitments, query, selectedType, currentMonth]);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, selectedType]);

  function clearFilters(): void {
    setQuery('');
    setSelectedType(null);
  }

  return (
    <>
      <SearchField value={query} onChange={setQuery} />
      <TypeFilter value={selectedType} onChange={setSelectedType} />
      <FlashList
        ref={listRef}
        data={items}
        CellRendererComponent={FlashListCell}
        drawDistance={LIST_DRAW_DISTANCE}
        keyExtractor={(item) => (item === 'finishedHeader' ? item : item.id)}
        getItemType={(item) => (item === 'finishedHeader' ? item : 'card')}
        renderItem={({ item }) =>
          item === 'finishedHeader' ? (
            <FinishedHeader isPremium={plan.isPremium} />
          ) : (
            <CommitmentCard plan={plan} commitment={item} />
          )
        }
        ListHeaderComponent={<ReadOnlyNotice count={plan.readOnlyCommitmentIds.size} />}
        ListEmptyComponent={<NoResults onClearFilters={clearFilters} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
      />
    </>
  );
});

function ReadOnlyNotice({ count }: { count: number }): ReactElement | null {
  const { t } = useTranslation();
  if (count === 0) return null;
  return (
    <View style={styles.notice}>
      <Banner
        icon="lock-closed"
        tone={tones.violet}
        title={t('commitments.readOnlyTitle', { count })}
        message={t('commitments.readOnlyMessage', { limit: FREE_COMMITMENT_LIMIT })}
        action={{ label: t('occurrence.detail.unlock'), onPress: () => openPaywall('readOnly') }}
      />
    </View>
  );
}

function FinishedHeader({ isPremium }: { isPremium: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.finishedHeader}>
      <AppText role="heading" variant="heading">
        {t('commitments.finished')}
      </AppText>
      {!isPremium && (
        <AppText variant="secondary" color={colors.textTertiary}>
          {t('commitments.finishedHint', { limit: FREE_COMMITMENT_LIMIT })}
        </AppText>
      )}
    </View>
  );
}

function NoResults({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <MascotMessage
      mood="neutral"
      mascotSize={132}
      title={t('commitments.noResultsTitle')}
      message={t('commitments.noResultsMessage')}
    >
      <Button label={t('commitments.showAll')} variant="secondary" onPress={onClearFilters} />
    </MascotMessage>
  );
}

const styles = StyleSheet.create({
  notice: { paddingBottom: spacing.md },
  finishedHeader: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
