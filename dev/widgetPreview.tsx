
import { MonthWidget } from '@/components/widget/MonthWidget';
import type { WidgetSize } from '@/components/widget/widgetParts';
import type { WidgetContent } from '@/lib/services/widget';
import type { CSSProperties } from 'react';
import {
  buildWidgetTree,
  type WidgetTree,
} from 'react-native-android-widget/src/api/build-widget-tree';

type Length = number | 'match_parent';

/** The props of the tree that the library hands to Android, as far as the widget uses them. */
interface ViewProps {
  width?: Length;
  height?: Length;
  weight?: number;
  padding?: Record<'top' | 'right' | 'bottom' | 'left', number>;
  margin?: { top: number };
  borderRadius?: { topLeft: number };
  backgroundColor?: string;
  backgroundGradient?: { from: string; to: string };
  orientation?: 'HORIZONTAL' | 'VERTICAL';
  gravity?: number;
  separator?: { size: number };
  svgString?: string;
  text?: string;
  color?: string;
  fontSize?: number;
  fontFamily?: string;
  textAlign?: 'left' | 'center';
  maxLines?: number;
}

/** The three bits of one axis in android.view.Gravity. */
const GRAVITY_ALIGNMENTS: Partial<Record<number, string>> = { 0b001: 'center', 0b101: 'flex-end' };

/** Draws the widget's tree with flexbox, which approximates Android's LinearLayout. */
export function createWidgetElement(content: WidgetContent, size: WidgetSize): HTMLElement {
  const element = createElement(buildWidgetTree(<MonthWidget content={content} size={size} />));
  Object.assign(element.style, {
    width: toCssLength(size.width),
    height: toCssLength(size.height),
  });
  return element;
}

function createElement({ props, children = [] }: WidgetTree): HTMLElement {
  const viewProps = props as ViewProps;
  const { text, svgString } = viewProps;
  const element = document.createElement('div');
  const contentStyle = text === undefined ? getLayoutStyle(viewProps) : getTextStyle(viewProps);
  Object.assign(element.style, getBoxStyle(viewProps), contentStyle);
  if (svgString)
    element.style.background = `url("data:image/svg+xml,${encodeURIComponent(svgString)}") 0 0 / contain`;
  element.append(text ?? '', ...children.map(createElement));
  return element;
}

function getBoxStyle(props: ViewProps): CSSProperties {
  const { padding, backgroundGradient: gradient } = props;
  return {
    boxSizing: 'border-box',
    overflow: 'hidden',
    flex: `${props.weight ?? 0} 0 auto`,
    width: toCssLength(props.width),
    maxWidth: '100%',
    height: toCssLength(props.height),
    marginTop: toCssLength(props.margin?.top),
    padding:
      padding &&
      [padding.top, padding.right, padding.bottom, padding.left].map(toCssLength).join(' '),
    borderRadius: toCssLength(props.borderRadius?.topLeft),
    background: gradient
      ? `linear-gradient(to bottom right, ${gradient.from}, ${gradient.to})`
      : props.backgroundColor,
  };
}

function getLayoutStyle({ orientation, gravity = 0, separator }: ViewProps): CSSProperties {
  const horizontalAlignment = GRAVITY_ALIGNMENTS[gravity & 0b111] ?? 'flex-start';
  const verticalAlignment = GRAVITY_ALIGNMENTS[(gravity >> 4) & 0b111] ?? 'flex-start';
  const isRow = orientation === 'HORIZONTAL';
  return {
    display: 'flex',
    flexDirection: isRow ? 'row' : 'column',
    justifyContent: isRow ? horizontalAlignment : verticalAlignment,
    alignItems: isRow ? verticalAlignment : horizontalAlignment,
    gap: toCssLength(separator?.size),
  };
}

function getTextStyle({
  color,
  fontSize,
  fontFamily,
  textAlign,
  maxLines,
}: ViewProps): CSSProperties {
  return {
    color,
    textAlign,
    font: `${fontSize}px "${fontFamily}"`,
    wordBreak: maxLines === 1 ? 'break-all' : 'normal',
    display: '-webkit-box',
    WebkitBoxOrient: 'vertical',
    WebkitLineClamp: maxLines,
  };
}

function toCssLength(length?: Length): string {
  if (length === undefined) return '';
  return length === 'match_parent' ? '100%' : `${length}px`;
}
