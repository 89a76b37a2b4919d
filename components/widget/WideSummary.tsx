import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { colors, getBandTone } from '@/constants/colors';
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

const MAX_NEXT_DUE_HEIGHT = 44;
const NEXT_DUE_HEIGHT_RATIO = 0.3;
const MASCOT_WIDTH_RATIO = 0.26;
const PERCENT_WIDTH_RATIO = 0.38;
const BAR_HEIGHT = 10;

export function WideSummary({ summary, size: { width, height } }: SummaryProps): ReactElement {
  const nextDueHeight = Math.min(height * NEXT_DUE_HEIGHT_RATIO, MAX_NEXT_DUE_HEIGHT);
  const figuresHeight = height - nextDueHeight - spacing.xs;
  const mascotSize = Math.min(figuresHeight, width * MASCOT_WIDTH_RATIO);
  const figuresSize = { width: width - mascotSize - spacing.sm, height: figuresHeight };
  const Figures = summary.percent === null ? TotalFigures : PercentFigures;

  return (
    <FlexWidget style={{ width, height, flexGap: spacing.xs }}>
      <FlexWidget
        style={{
          height: figuresHeight,
          flexDirection: 'row',
          alignItems: 'center',
          flexGap: spacing.sm,
        }}
      >
        <WidgetMascot mood={summary.mood} size={mascotSize} />
        <FlexWidget style={{ width: figuresSize.width }}>
          <Figures summary={summary} size={figuresSize} />
          {summary.percent !== null && (
            <PercentBar percent={summary.percent} band={summary.band} height={BAR_HEIGHT} />
          )}
        </FlexWidget>
      </FlexWidget>
      <NextDueRow
        nextDue={summary.nextDue}
        size={{ width, height: nextDueHeight }}
        fontSize={textVariants.body.fontSize}
      />
    </FlexWidget>
  );
}

function PercentFigures({ summary, size }: SummaryProps): ReactElement {
  const { headline, caption, detail, band } = summary;
  const percentWidth = size.width * PERCENT_WIDTH_RATIO;
  const detailWidth = size.width - percentWidth - spacing.xs;
  const maxHeadlineFontSize = Math.min(size.height / 2, textVariants.gauge.fontSize);
  return (
    <FlexWidget
      style={{ width: size.width, flexDirection: 'row', alignItems: 'center', flexGap: spacing.xs }}
    >
      <WidgetText
        text={headline}
        fontSize={fitFontSize(headline, percentWidth, maxHeadlineFontSize)}
        color={getBandTone(band).text}
        isBold
      />
      <FlexWidget style={{ width: 0, flex: 1, alignItems: 'flex-end' }}>
        <Caption text={caption} />
        <WidgetText
          text={detail}
          fontSize={fitFontSize(detail, detailWidth, textVariants.heading.fontSize)}
          isBold
        />
      </FlexWidget>
    </FlexWidget>
  );
}

/** Without a percent, the committed amount is the largest figure. */
function TotalFigures({
  summary: { headline, caption, detail },
  size,
}: SummaryProps): ReactElement {
  const { secondary, amount } = textVariants;
  const amountHeight = Math.min(size.height - 2 * secondary.lineHeight, amount.lineHeight);
  return (
    <FlexWidget style={{ width: size.width }}>
      <Caption text={caption} />
      <WidgetText
        text={detail}
        fontSize={fitFontSize(detail, size.width, amountHeight / LINE_HEIGHT_EM)}
        isBold
      />
      <WidgetText text={headline} fontSize={secondary.fontSize} color={colors.link} isBold />
    </FlexWidget>
  );
}

function Caption({ text }: { text: string }): ReactElement {
  return (
    <WidgetText
      text={text}
      fontSize={textVariants.secondary.fontSize}
      color={colors.textSecondary}
    />
  );
}
