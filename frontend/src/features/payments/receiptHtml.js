import { html, renderHtmlDocument } from '@/features/printing/html';
import { i18n, isRtlLanguage } from '@/i18n';
import { formatMoney } from '@/i18n/format';

import { listReceiptLines } from './formatPayment';

const STYLES = `
  h1 { padding-bottom: 10pt; border-bottom: 2pt solid #0F766E; color: #0F766E; font-size: 18pt; }
  h2 { margin: 18pt 0 12pt; font-size: 16pt; }
  th, td { padding: 8pt 0; border-top: 0.5pt solid #CBD5E1; }
  th { color: #475569; font-weight: normal; }
`;

export function renderReceiptHtml(payment, payerName) {
  const title = i18n.t('payments:receipt.documentTitle');
  const rows = listReceiptLines(payment, payerName).map(
    ({ label, value }) =>
      html`<tr>
        <th>${label}</th>
        <td>${value}</td>
      </tr>`,
  );
  const body = html`<main
    lang="${i18n.language}"
    dir="${isRtlLanguage(i18n.language) ? 'rtl' : 'ltr'}"
  >
    <h1>${title}</h1>
    <h2>${formatMoney(payment.amountPkr)} · ${i18n.t(`payments:statuses.${payment.status}`)}</h2>
    <table>
      ${rows}
    </table>
  </main>`;
  return renderHtmlDocument({ title, styles: STYLES, body });
}
