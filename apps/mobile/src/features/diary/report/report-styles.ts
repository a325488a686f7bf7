import { lightPalette } from '@/theme/palette';

import { markup } from './markup';

const { text, textSecondary, primary, divider, neutral, diary, warning } = lightPalette;

/** System fonts only, because the report must load nothing. */
export const reportStyles = markup`
  @page {
    size: A4;
    margin: 14mm;
    @bottom-right {
      content: counter(page) " / " counter(pages);
      font: 8pt sans-serif;
      color: ${textSecondary};
    }
  }
  @media screen { body { max-width: 182mm; margin: 14mm auto; } }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font: 9pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; }
  header { display: flex; justify-content: space-between; align-items: flex-end; padding-bottom: 8pt; border-bottom: 1.5pt solid ${primary}; }
  h1 { font-size: 20pt; line-height: 1.2; }
  h2 { margin: 16pt 0 6pt; font-size: 11pt; color: ${primary}; break-after: avoid; }
  h3 { font-size: 9pt; }
  .period { font-size: 11pt; }
  .identity { flex: none; text-align: right; line-height: 2.2; color: ${textSecondary}; }
  .name-line { display: inline-block; width: 55mm; border-bottom: 0.5pt solid ${textSecondary}; }
  .caption { margin-top: 5pt; font-size: 8pt; color: ${textSecondary}; }
  .warning { margin-top: 10pt; padding: 6pt 8pt; border-radius: 5pt; background: ${warning.tint}; color: ${warning.onTint}; }
  .totals { display: flex; margin-top: 12pt; padding: 8pt; border-radius: 8pt; background: ${diary[1].fill}; text-align: center; }
  .totals div { flex: 1; }
  .totals b { display: block; font-size: 17pt; line-height: 1.2; color: ${diary[5].fill}; }
  .columns { display: grid; grid-template-columns: repeat(3, 1fr); gap: 9pt 18pt; margin-bottom: 10pt; }
  .figure { display: flex; justify-content: space-between; margin-top: 3pt; }
  .track, .track div { height: 4pt; border-radius: 2pt; background: ${neutral.tint}; }
  .legend span { margin-right: 18pt; }
  .legend i { display: inline-block; margin: 0 3pt 0 9pt; }
  .legend .dot { width: 6pt; height: 6pt; border-radius: 3pt; }
  .legend .bar { width: 5pt; height: 7pt; }
  svg { display: block; width: 100%; font-size: 10px; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
  th { text-align: left; font-size: 8pt; color: ${textSecondary}; }
  th, td { padding: 3pt 6pt 3pt 0; vertical-align: baseline; overflow-wrap: break-word; }
  tbody { border-top: 0.5pt solid ${divider}; }
  tbody, .comparison { break-inside: avoid; }
  .city { color: ${textSecondary}; }
  .score { display: inline-block; width: 14pt; line-height: 14pt; border-radius: 7pt; text-align: center; }
  .note { padding-left: 5pt; border-left: 1.5pt solid ${diary[3].fill}; white-space: pre-wrap; }
`;
