import type { PaperSize } from '../../platform/ports';
// assets/fonts/Figtree-{Regular,Bold}.ttf as web fonts. A print web view cannot load the app's fonts.
import figtreeDataUris from './figtreeDataUris.json';
import { FONT_SIZE, LINE_HEIGHT, PAGE_HEIGHT } from './tableLayout';

/** Width of a previewed sheet with its surroundings. A phone's web view scales it to the screen. */
export const VIEWPORT_WIDTH = 1080;

const FONT_FACES = Object.entries(figtreeDataUris)
  .map(
    ([weight, uri]) =>
      `@font-face{font-family:Figtree;font-weight:${weight};font-display:swap;src:url(${uri})}`,
  )
  .join('');

/** Paper is white in dark mode too, so these colors do not come from the app's theme. */
const RULES = `
*{box-sizing:border-box;margin:0;-webkit-print-color-adjust:exact;print-color-adjust:exact}
html{-webkit-text-size-adjust:100%;text-size-adjust:100%}
body{font:${FONT_SIZE}px/${LINE_HEIGHT}px Figtree,system-ui,sans-serif;color:#0B2530;overflow-wrap:anywhere}
.page{display:flex;flex-direction:column;min-height:${PAGE_HEIGHT}px}
.page+.page{break-before:page;page-break-before:always}
header,.pool,footer{display:flex;justify-content:space-between;align-items:baseline;gap:24px}
header{align-items:flex-end;padding-bottom:10px;border-bottom:3px solid #066B86}
header p{font-size:15px;line-height:20px;font-weight:700;color:#066B86}
h1{font-size:28px;line-height:34px;letter-spacing:-.02em}
.month{flex:none;font-size:22px;line-height:32px}
header.continued{padding-bottom:5px;border-bottom-width:2px}
.continued h1,.continued .month{font-size:14px;line-height:18px;letter-spacing:0}
.pool{padding:10px 0 6px;font-size:13px;line-height:22px}
h2{display:flex;flex-wrap:wrap;align-items:baseline;column-gap:12px;font-size:17px}
h2 span{font-size:13px;font-weight:400;color:#4F6873;white-space:nowrap}
.summary{flex:none}
table{width:100%;table-layout:fixed;border-collapse:collapse}
tbody{break-inside:avoid;border-top:1px solid #DCE7EB}
tbody.day{border-top-color:#97B1BC}
th,td{padding:2.5px 4px;text-align:right;vertical-align:top;white-space:nowrap;font-variant-numeric:tabular-nums}
th:first-child,td:first-child,.initials,.remarks{text-align:left}
thead th{padding-top:4px;padding-bottom:4px;background:#DFF1F6}
.initials{padding-left:12px}
.remarks{white-space:normal;font-variant-numeric:normal}
td[colspan]:not([colspan="1"]).remarks{padding-left:14px}
.below td{padding-top:0;padding-bottom:0;position:relative;top:-2px}
.target,.audit,.signature,footer{color:#4F6873}
.alert,mark{font-weight:700;color:#B8262F}
mark{margin:0 -4px;padding:0 3px;border:1px solid;border-radius:4px;background:#FCE9E9}
.empty{padding:28px 0;font-size:17px;color:#4F6873}
.end{margin-top:auto;break-inside:avoid}
.signature{display:flex;gap:30px;padding-top:38px;font-size:12px}
.signature p{flex:3;padding-top:4px;border-top:1px solid #0B2530}
.signature p+p{flex:2}
.signature p+p+p{flex:1}
footer{padding-top:11px}
@media screen{
body{padding:12px;background:#97B1BC}
.page{width:${VIEWPORT_WIDTH - 24}px;min-height:${PAGE_HEIGHT + 96}px;margin:0 auto 12px;padding:48px;border-radius:8px;background:#FFFFFF}
}`;

export function buildStyleSheet(paperSize: PaperSize): string {
  return `${FONT_FACES}@page{size:${paperSize} landscape;margin:0.5in}${RULES}`;
}
