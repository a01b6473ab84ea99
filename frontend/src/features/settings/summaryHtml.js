import { html, renderHtmlDocument } from '@/features/printing/html';
import { i18n, isRtlLanguage } from '@/i18n';
import { formatDate } from '@/i18n/format';
import { getToday } from '@/utils/dates';

import { buildSummarySections, formatPatientDetails } from './summarySections';

const STYLES = `
  h1 { font-size: 18pt; }
  h2 { padding-top: 12pt; font-size: 12pt; color: #0F766E; }
  table { table-layout: fixed; }
  thead td { padding-bottom: 8pt; border-bottom: 2pt solid #0F766E; }
  tbody tr { break-inside: avoid; border-bottom: 0.5pt solid #E2E8F0; }
  tbody tr:first-child { break-after: avoid; }
  tbody th, tbody td { padding-block: 5pt; padding-inline-end: 8pt; }
  col:first-child { width: 35%; }
  .note { color: #475569; }
  footer { margin-top: 16pt; font-size: 8.5pt; }
`;

function renderSection({ title, emptyText, rows }) {
  return html`<tbody>
    <tr>
      <td colspan="2"><h2>${title}</h2></td>
    </tr>
    ${
      rows.length === 0 &&
      html`<tr>
        <td colspan="2" class="note">${emptyText}</td>
      </tr>`
    }
    ${rows.map(
      (row) =>
        html`<tr>
          <th><p>${row.title}</p></th>
          <td>${row.lines.map((line) => html`<p><bdi>${line}</bdi></p>`)}</td>
        </tr>`,
    )}
  </tbody>`;
}

export function renderSummaryHtml(record) {
  const title = i18n.t('settings:summary.title');
  const body = html`<main
    lang="${i18n.language}"
    dir="${isRtlLanguage(i18n.language) ? 'rtl' : 'ltr'}"
  >
    <table>
      <colgroup>
        <col />
        <col />
      </colgroup>
      <thead>
        <tr>
          <td colspan="2">
            <p class="note">${title}</p>
            <h1>${record.patient.name}</h1>
            <p>${formatPatientDetails(record.patient)}</p>
          </td>
        </tr>
      </thead>
      ${buildSummarySections(record).map(renderSection)}
    </table>
    <footer class="note">
      ${i18n.t('settings:summary.created', { date: formatDate(getToday()) })}
    </footer>
  </main>`;
  return renderHtmlDocument({ title, styles: STYLES, body });
}
