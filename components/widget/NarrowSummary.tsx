import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { colors, tones } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';

import {
  fitFontSize,
  LINE_HEIGHT_EM,
  NextDueRow,
  PercentBar,
  WidgetMascot,
  WidgetText,
  type SummaryProps,
} from './widgetParts';

const NEXT_DUE_HEIGHT = 28;
const BAR_HEIGHT = 6;
const MASCOT_WIDTH_RATIO = 0.4;
/** Below this height the caption and the bar are left out. */
const MIN_FULL_LAYOUT_HEIGHT = 116;
/** The height of everything below the headline, with and without the caption and the bar. */
const BODY_HEIGHTS = { full: 84, short: 54 };

export function NarrowSummary({ summary, size: { width, height } }: SummaryProps): ReactElement {
  const { caption, detail, percent, band } = summary;
  const isFullLayout = height >= MIN_FULL_LAYOUT_HEIGHT;
  const headlineHeight = height - BODY_HEIGHTS[isFullLayout ? 'full' : 'short'];
  const mascotSize = Math.min(headlineHeight, width * MASCOT_WIDTH_RATIO);
  const headlineWidth = width - mascotSize - spacing.xs;

  return (
    <FlexWidget style={{ width, height }}>
      <FlexWidget
        style={{
          height: headlineHeight,
          flexDirection: 'row',
          alignItems: 'center',
          flexGap: spacing.xs,
        }}
      >
        <FlexWidget style={{ width: headlineWidth }}>
          <Headline summary={summary} size={{ width: headlineWidth, height: headlineHeight }} />
        </FlexWidget>
        <WidgetMascot mood={summary.mood} size={mascotSize} />
      </FlexWidget>
      {isFullLayout && (
        <WidgetText
          text={caption}
          fontSize={textVariants.caption.fontSize}
          color={colors.textSecondary}
        />
      )}
      <WidgetText
        text={detail}
        fontSize={fitFontSize(detail, width, textVariants.heading.fontSize)}
        isBold
      />
      {isFullLayout && percent !== null && (
        <PercentBar percent={percent} band={band} height={BAR_HEIGHT} />
      )}
      <FlexWidget style={{ height: 0, flex: 1 }} />
      <NextDueRow
        nextDue={summary.nextDue}
        size={{ width, height: NEXT_DUE_HEIGHT }}
        fontSize={textVariants.secondary.fontSize}
      />
    </FlexWidget>
  );
}

function Headline({ summary: { headline, band }, size }: SummaryProps): ReactElement {
  const singleLineFontSize = Math.min(size.height / LINE_HEIGHT_EM, textVariants.gauge.fontSize);
  if (band === null) {
    const fontSize = Math.min(singleLineFontSize / 2, textVariants.secondary.fontSize);
    return (
      <WidgetText text={headline} fontSize={fontSize} color={colors.link} maxLines={2} isBold />
    );
  }

  const fontSize = fitFontSize(headline, size.width, singleLineFontSize);
  return <WidgetText text={headline} fontSize={fontSize} color={tones[band].text} isBold />;
}
