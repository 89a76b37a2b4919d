import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';

import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { colors, tones } from '@/constants/colors';
import { GUTTER, radius, spacing } from '@/constants/layout';

import { IntroCard, type IntroCardId } from './IntroCard';

const CARD_IDS: IntroCardId[] = ['commitments', 'gauge', 'reminders'];

export function IntroCarousel({ onFinish }: { onFinish: () => void }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const carouselRef = useRef<CarouselRef>(null);
  const [cardIndex, setCardIndex] = useState(0);
  const [dragStartIndex, setDragStartIndex] = useState(0);

  function showNextCard(): void {
    if (cardIndex === CARD_IDS.length - 1) onFinish();
    else carouselRef.current?.next();
  }

  return (
    <>
      <Button label={t('onboarding.skip')} variant="link" onPress={onFinish} style={styles.skip} />
      <Carousel
        ref={carouselRef}
        data={CARD_IDS}
        loop={false}
        itemSize={width}
        onScrollStart={() => setDragStartIndex(cardIndex)}
        onProgressChange={(progress) => setCardIndex(Math.round(progress))}
        // `page` follows the release velocity, so it would undo a drag that rests past half.
        snapMode={cardIndex === dragStartIndex ? 'page' : 'nearest'}
        snapMomentum={0}
        renderItem={({ item }) => <IntroCard id={item} />}
        style={styles.carousel}
      />
      <View
        accessible
        role="img"
        aria-label={t('onboarding.position', { number: cardIndex + 1, total: CARD_IDS.length })}
        style={styles.dots}
      >
        {CARD_IDS.map((id, index) => (
          <View key={id} style={[styles.dot, index === cardIndex && styles.activeDot]} />
        ))}
      </View>
      <Footer>
        <Button label={t('onboarding.next')} onPress={showNextCard} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: 'flex-end', marginRight: GUTTER, marginTop: spacing.xs },
  carousel: { flex: 1 },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6, paddingVertical: spacing.md },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: tones.slate.fill,
  },
  activeDot: { width: spacing.xxl, backgroundColor: colors.selected },
});
