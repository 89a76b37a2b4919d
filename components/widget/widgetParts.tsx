import type { ReactElement, ReactNode } from 'react';
import { FlexWidget, SvgWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { bandGradients, colors, getBandTone, gradients } from '@/constants/colors';
import { radius, spacing } from '@/constants/layout';
import { fonts, textVariants } from '@/constants/typography';
import { buildMascotSvg, type Mood } from '@/lib/mascot/artwork';
import type { Band } from '@/lib/planning/band';
import type { WidgetSummary } from '@/lib/services/widget';

const DASHBOARD_URI = 'folga:///';
const MIN_WIDTH_FOR_DUE_AMOUNT = 230;
/** Metrics of Nunito, whose percent sign is wider than a digit. */
const DIGIT_WIDTH_EM = 0.6;
const PERCENT_SIGN_EXTRA_DIGITS = 0.7;

export const LINE_HEIGHT_EM = 1.38;
export const WIDGET_PADDING = spacing.md;

/** In density-independent pixels. */
export interface WidgetSize {
  width: number;
  height: number;
}

export interface SummaryProps {
  summary: WidgetSummary;
  size: WidgetSize;
}

/** Returns the largest font size up to `maxFontSize` at which a figure fits `width` on one line. */
export function fitFontSize(figure: string, width: number, maxFontSize: number): number {
  const digitCount = figure.length + (figure.includes('%') ? PERCENT_SIGN_EXTRA_DIGITS : 0);
  return Math.min(maxFontSize, Math.floor(width / (digitCount * DIGIT_WIDTH_EM)));
}

interface CardProps {
  band: Band | null;
  accessibilityLabel: string;
  children: ReactNode;
}

export function WidgetCard({ band, accessibilityLabel, children }: CardProps): ReactElement {
  const [from, to] = (band ? bandGradients[band] : gradients.welcome) as readonly HexColor[];
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: DASHBOARD_URI }}
      accessibilityLabel={accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: WIDGET_PADDING,
        borderRadius: radius.hero,
        backgroundGradient: { from, to, orientation: 'TL_BR' },
      }}
    >
      {children}
    </FlexWidget>
  );
}

interface TextProps {
  text: string;
  fontSize: number;
  color?: string;
  isBold?: boolean;
  isCentered?: boolean;
  maxLines?: number;
}

export function WidgetText({
  text,
  fontSize,
  color = colors.text,
  isBold = false,
  isCentered = false,
  maxLines = 1,
}: TextProps): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      // The widget is an image of a fixed size, so larger text would be cut off.
      allowFontScaling={false}
      style={{
        fontSize,
        color: color as HexColor,
        fontFamily: isBold ? fonts.bold : fonts.regular,
        textAlign: isCentered ? 'center' : 'left',
      }}
    />
  );
}

export function WidgetMascot({ mood, size }: { mood: Mood; size: number }): ReactElement {
  return <SvgWidget svg={buildMascotSvg(mood)} style={{ width: size, height: size }} />;
}

interface BarProps {
  percent: number;
  band: Band | null;
  height: number;
}

export function PercentBar({ percent, band, height }: BarProps): ReactElement {
  const filledPercent = Math.min(percent, 100);
  const shape = { height, borderRadius: height / 2 };
  const fillColor = getBandTone(band).fill as HexColor;
  return (
    <FlexWidget
      style={{
        ...shape,
        width: 'match_parent',
        flexDirection: 'row',
        marginTop: spacing.xs,
        backgroundColor: colors.surface,
      }}
    >
      <FlexWidget style={{ ...shape, width: 0, flex: filledPercent, backgroundColor: fillColor }} />
      <FlexWidget style={{ width: 0, flex: 100 - filledPercent }} />
    </FlexWidget>
  );
}

interface NextDueProps {
  nextDue: WidgetSummary['nextDue'];
  size: WidgetSize;
  fontSize: number;
}

export function NextDueRow({ nextDue, size, fontSize }: NextDueProps): ReactElement {
  const { date, name, amount } = nextDue;
  const isWide = size.width >= MIN_WIDTH_FOR_DUE_AMOUNT;
  const dateFontSize = textVariants[isWide ? 'secondary' : 'caption'].fontSize;
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: size.height,
        flexDirection: 'row',
        alignItems: 'center',
        flexGap: isWide ? spacing.sm : spacing.xs,
        paddingHorizontal: isWide ? spacing.md : spacing.sm,
        borderRadius: radius.field,
        backgroundColor: colors.surface,
      }}
    >
      {date !== null && (
        <WidgetText text={date} fontSize={dateFontSize} color={colors.textTertiary} />
      )}
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={name} fontSize={fontSize} isBold />
      </FlexWidget>
      {amount !== null && isWide && <WidgetText text={amount} fontSize={fontSize} isBold />}
    </FlexWidget>
  );
}
