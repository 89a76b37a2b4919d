import { colors, gradients, tones } from '@/constants/colors';
import { BANDS } from '@/lib/planning/band';
import { PDF_PAGE } from '@/lib/services/fileSharing';

/** The two weights of Nunito, as TrueType files. */
export interface EmbeddedFonts {
  regularBase64: string;
  boldBase64: string;
}

const BAND_RULES = BANDS.map(
  (band) => `.${band} { color: ${tones[band].text}; background: ${tones[band].tint}; }`,
).join('\n');

const RULES = `
@page {
  size: A4;
  margin: ${PDF_PAGE.margin}pt;
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 600 9px Nunito, sans-serif;
    color: ${colors.textTertiary};
  }
}
* { box-sizing: border-box; margin: 0; }
body {
  font: 600 11px/16px Nunito, sans-serif;
  color: ${colors.text};
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1, h2, b, .brand, .badge { font-weight: 800; }
h1 { font-size: 28px; line-height: 36px; }
h2 { font-size: 14px; line-height: 20px; }
b { white-space: nowrap; }
.cover, .columns, .card, .month, .row { break-inside: avoid; }
.secondary { font-size: 10px; color: ${colors.textSecondary}; }
.spread { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; }
.badge { display: inline-block; padding: 0 8px; border-radius: 10px; font-size: 10px; }
${BAND_RULES}

.cover {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 16px 20px 16px 28px;
  border-radius: 20px;
  background: linear-gradient(120deg, ${gradients.welcome.join(', ')});
}
.cover svg { flex: none; width: 128px; height: 128px; }
.brand { margin-bottom: 6px; font-size: 18px; line-height: 24px; color: ${colors.link}; }
.subject { margin-bottom: 4px; font-size: 14px; line-height: 20px; }

.columns { display: flex; flex-wrap: wrap; gap: 0 12px; }
.card { flex: 1; margin-top: 12px; padding: 14px 16px; border: 1px solid ${colors.border}; border-radius: 14px; }
.metric { flex: auto; padding: 12px 14px; }
.metric b { display: block; font-size: 17px; line-height: 28px; }
.item { margin-top: 10px; }
.track { margin-top: 3px; border-radius: 3px; background: ${colors.inset}; }
.track div { min-width: 5px; height: 5px; border-radius: 3px; background: ${colors.link}; }
.footnote { margin: 10px 4px 0; font-size: 9px; line-height: 13px; color: ${colors.textTertiary}; }

.chart svg { display: block; width: 100%; }
.chart text { font-size: 10px; text-anchor: middle; fill: ${colors.textSecondary}; }
.chart .tick { text-anchor: end; fill: ${colors.textTertiary}; }
.chart .value { font-weight: 800; fill: ${colors.text}; stroke: ${colors.surface}; stroke-width: 4px; stroke-linejoin: round; paint-order: stroke; }
.grid-line { stroke: ${colors.border}; }
.income-line { stroke: ${colors.control}; stroke-dasharray: 4 3; }
.legend { display: flex; flex-wrap: wrap; justify-content: center; gap: 0 16px; margin-top: 4px; }
.legend i { display: inline-block; width: 8px; height: 8px; margin-right: 5px; border-radius: 2px; }

.month { padding-top: 20px; }
.month header { padding: 0 8px 6px; border-bottom: 2px solid ${colors.link}; break-after: avoid; }
.month .badge { line-height: 20px; }
.row { display: flex; gap: 8px; padding: 3px 8px; border-bottom: 1px solid ${colors.border}; }
.row > span { flex: none; }
.row .name { flex: 1; }
.dueDate { width: 58px; }
.category { width: 84px; }
.type { width: 110px; }
.status { width: 52px; }
.amount { width: 100px; text-align: right; white-space: nowrap; }
.dueDate, .category, .type, .status { color: ${colors.textSecondary}; }
.labels span { font-size: 9px; font-weight: 800; color: ${colors.textTertiary}; }
.paid .status { color: ${tones.green.text}; }
.overdue .status { font-weight: 800; color: ${colors.danger}; }
.skipped .amount { color: ${colors.textTertiary}; text-decoration: line-through; }
.total { padding: 6px 8px; border: 0; border-radius: 0 0 8px 8px; background: ${colors.inset}; break-before: avoid; }
.total-amount { margin-left: 8px; font-size: 13px; }
`;

export function buildStyleSheet({ regularBase64, boldBase64 }: EmbeddedFonts): string {
  return buildFontFace(600, regularBase64) + buildFontFace(800, boldBase64) + RULES;
}

/** `swap` keeps the text visible if the web view prints before it has decoded the font. */
function buildFontFace(weight: number, base64: string): string {
  return `@font-face {
    font-family: Nunito;
    font-weight: ${weight};
    font-display: swap;
    src: url(data:font/ttf;base64,${base64});
  }`;
}
