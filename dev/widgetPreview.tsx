import { MonthWidget } from '@/components/widget/MonthWidget';
import type { WidgetSize } from '@/components/widget/widgetParts';
import type { WidgetContent } from '@/lib/services/widget';
import {
  Children,
  isValidElement,
  type ComponentProps,
  type CSSProperties,
  type ReactElement,
} from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type FlexWidgetStyle,
} from 'react-native-android-widget';

/** Draws the widget with flexbox, which approximates Android's LinearLayout. */
export function createWidgetElement(content: WidgetContent, size: WidgetSize): HTMLElement {
  const element = drawNode(<MonthWidget content={content} size={size} />);
  Object.assign(element.style, {
    width: toCssLength(size.width),
    height: toCssLength(size.height),
  });
  return element;
}

/** Calls each component as a plain function, as the library does, down to the library's primitives. */
function drawNode({ type, props }: ReactElement): HTMLElement {
  if (type === FlexWidget) return drawLayout(props as ComponentProps<typeof FlexWidget>);
  if (type === TextWidget) return drawText(props as ComponentProps<typeof TextWidget>);
  if (type === SvgWidget) return drawSvg(props as ComponentProps<typeof SvgWidget>);
  const renderComponent = type as (props: unknown) => ReactElement;
  return drawNode(renderComponent(props));
}

function drawLayout({ style = {}, children }: ComponentProps<typeof FlexWidget>): HTMLElement {
  const gradient = style.backgroundGradient;
  const element = createBox({
    display: 'flex',
    flexGrow: style.flex ?? 0,
    flexDirection: style.flexDirection ?? 'column',
    justifyContent: style.justifyContent ?? 'flex-start',
    alignItems: style.alignItems ?? 'flex-start',
    gap: toCssLength(style.flexGap),
    width: toCssLength(style.width),
    height: toCssLength(style.height),
    marginTop: toCssLength(style.marginTop),
    paddingBlock: toCssLength(style.padding),
    paddingInline: toCssLength(style.paddingHorizontal ?? style.padding),
    borderRadius: toCssLength(style.borderRadius),
    background: gradient
      ? `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})`
      : style.backgroundColor,
  });
  element.append(...Children.toArray(children).filter(isValidElement).map(drawNode));
  return element;
}

function drawText({ text, maxLines, style = {} }: ComponentProps<typeof TextWidget>): HTMLElement {
  const element = createBox({
    color: style.color,
    textAlign: style.textAlign,
    font: `${style.fontSize}px "${style.fontFamily}"`,
    wordBreak: maxLines === 1 ? 'break-all' : 'normal',
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: maxLines,
  });
  element.append(text);
  return element;
}

function drawSvg({ svg, style = {} }: ComponentProps<typeof SvgWidget>): HTMLElement {
  return createBox({
    width: toCssLength(style.width),
    height: toCssLength(style.height),
    background: `url("data:image/svg+xml,${encodeURIComponent(svg)}") 0 0 / contain`,
  });
}

function createBox(style: CSSProperties): HTMLElement {
  const element = document.createElement('div');
  element.style.cssText =
    'box-sizing: border-box; overflow: hidden; flex-shrink: 0; max-width: 100%';
  Object.assign(element.style, style);
  return element;
}

function toCssLength(length: FlexWidgetStyle['width']): string {
  if (typeof length === 'number') return `${length}px`;
  return length === 'match_parent' ? '100%' : '';
}
