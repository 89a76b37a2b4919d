import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { colors, getBandTone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';
import type { WidgetSummary } from '@/lib/services/widget';

import {
  fitFontSize,
  NextDueRow,
  PercentBar,
  WidgetMascot,
  WidgetText,
  type WidgetSize,
} from './widgetParts';

const NEXT_DUE_HEIGHT = 28;
const BAR_HEIGHT = 6;
const MASCOT_WIDTH_RATIO = 0.4;
const HEADLINE_HEIGHT_RATIO = 0.72;
/** Below this height the caption and the bar are left out. */
const MIN_FULL_LAYOUT_HEIGHT = 116;
/** The height of everything below the headline, with and without the caption and the bar. */
const BODY_HEIGHTS = { full: 84, short: 54 };

interface Props {
  summary: WidgetSummary;
  size: WidgetSize;
}

export function NarrowSummary({ summary, size: { width, height } }: Props): ReactElement {
  const { caption, detail, percent, band } = summary;
  const isFullLayout = height >= MIN_FULL_LAYOUT_HEIGHT;
  const headlineHeight = height - BODY_HEIGHTS[isFullLayout ? 'full' : 'short'];

  return (
    <FlexWidget style={{ width, height }}>
      <Headline summary={summary} size={{ width, height: headlineHeight }} />
      {isFullLayout && (
        <WidgetText
          text={caption}
          fontSize={textVariants.caption.fontSize}
          color={colors.textSecondary}
        />
      )}
      <WidgetText
        text={detail}
        fontSize={fitFontSize(detail, width, textVariants[band ? 'heading' : 'secondary'].fontSize)}
        color={band ? colors.text : colors.link}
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

/** Without income the headline is an amount, which needs the mascot's room too. */
function Headline({ summary: { headline, band, mood }, size }: Props): ReactElement {
  const mascotSize = band ? Math.min(size.height, size.width * MASCOT_WIDTH_RATIO) : 0;
  const textWidth = size.width - mascotSize;
  const maxFontSize = Math.min(size.height * HEADLINE_HEIGHT_RATIO, textVariants.gauge.fontSize);
  return (
    <FlexWidget style={{ ...size, flexDirection: 'row', alignItems: 'center' }}>
      <FlexWidget style={{ width: textWidth, paddingRight: spacing.xs }}>
        <WidgetText
          text={headline}
          fontSize={fitFontSize(headline, textWidth - spacing.xs, maxFontSize)}
          color={band ? getBandTone(band).text : colors.text}
          isBold
        />
      </FlexWidget>
      {band !== null && <WidgetMascot mood={mood} size={mascotSize} />}
    </FlexWidget>
  );
}
