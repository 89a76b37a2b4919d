import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import { textVariants } from '@/constants/typography';
import type { WidgetContent, WidgetMessage } from '@/lib/services/widget';

import { NarrowSummary } from './NarrowSummary';
import { WideSummary } from './WideSummary';
import {
  WIDGET_PADDING,
  WidgetCard,
  WidgetMascot,
  WidgetText,
  type WidgetSize,
} from './widgetParts';

const MIN_WIDE_SUMMARY_WIDTH = 310;
const MIN_WIDE_MESSAGE_WIDTH = 240;
const MAX_MESSAGE_MASCOT_SIZE = 104;
/** Two lines each of the title and the message. */
const NARROW_MESSAGE_TEXT_HEIGHT = 66;

interface Props {
  content: WidgetContent;
  size: WidgetSize;
}

/**
 * The library calls this and its children as plain functions, outside React:
 * none may use a hook, return a fragment or return null.
 */
export function MonthWidget({ content, size }: Props): ReactElement {
  const innerSize = {
    width: size.width - 2 * WIDGET_PADDING,
    height: size.height - 2 * WIDGET_PADDING,
  };

  if (content.kind === 'message') {
    const Message = size.width >= MIN_WIDE_MESSAGE_WIDTH ? WideMessage : NarrowMessage;
    return (
      <WidgetCard band={null} accessibilityLabel={`${content.title}. ${content.message}`}>
        <Message {...content} size={innerSize} />
      </WidgetCard>
    );
  }

  const Summary = size.width >= MIN_WIDE_SUMMARY_WIDTH ? WideSummary : NarrowSummary;
  return (
    <WidgetCard band={content.band} accessibilityLabel={content.accessibilityLabel}>
      <Summary summary={content} size={innerSize} />
    </WidgetCard>
  );
}

type MessageProps = WidgetMessage & { size: WidgetSize };

function WideMessage({ mood, title, message, size }: MessageProps): ReactElement {
  const { heading, secondary } = textVariants;
  return (
    <FlexWidget
      style={{ ...size, flexDirection: 'row', alignItems: 'center', flexGap: spacing.md }}
    >
      <WidgetMascot mood={mood} size={Math.min(size.height, MAX_MESSAGE_MASCOT_SIZE)} />
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <WidgetText text={title} fontSize={heading.fontSize} maxLines={2} isBold />
        <WidgetText
          text={message}
          fontSize={secondary.fontSize}
          color={colors.link}
          maxLines={2}
          isBold
        />
      </FlexWidget>
    </FlexWidget>
  );
}

function NarrowMessage({ mood, title, message, size }: MessageProps): ReactElement {
  const { secondary, caption } = textVariants;
  const mascotSize = Math.min(size.height - NARROW_MESSAGE_TEXT_HEIGHT, MAX_MESSAGE_MASCOT_SIZE);
  const textProps = { maxLines: 2, isBold: true, isCentered: true };
  return (
    <FlexWidget style={{ width: size.width, alignItems: 'center' }}>
      <WidgetMascot mood={mood} size={mascotSize} />
      <WidgetText text={title} fontSize={secondary.fontSize} {...textProps} />
      <WidgetText text={message} fontSize={caption.fontSize} color={colors.link} {...textProps} />
    </FlexWidget>
  );
}
