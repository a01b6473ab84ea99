/** The printed prescription. It is in English with Urdu schedules, whatever the app's language. */
import { formatDoseAmount, formatDoseSchedule } from '@/features/medications/medicationText';
import { html, renderHtmlDocument } from '@/features/printing/html';
import { i18n } from '@/i18n';
import { formatAge } from '@/i18n/format';
import { toPakistanDate } from '@/utils/dates';

import { isInEffect } from './prescriptionStatus';

const t = i18n.getFixedT('en', 'prescriptions');

const STYLES = `
  header { display: flex; justify-content: space-between; gap: 16pt; padding-bottom: 10pt;
    margin-bottom: 10pt; border-bottom: 2pt solid #0F766E; }
  h1 { font-size: 17pt; color: #0F766E; }
  table { table-layout: fixed; }
  tr, footer { break-inside: avoid; }
  th, tbody td { padding: 7pt 8pt 7pt 0; border-bottom: 0.5pt solid #94A3B8; }
  tbody td:nth-child(2) { padding-right: 18pt; }
  th, small { font-size: 8pt; font-weight: normal; color: #475569; }
  .issue { text-align: end; white-space: nowrap; }
  .patient { padding: 8pt 10pt; border: 0.5pt solid #94A3B8; border-radius: 6pt; }
  .name { font-size: 12pt; font-weight: bold; }
  .warning { color: #B91C1C; font-weight: bold; }
  .typed { white-space: pre-wrap; }
  .notes { margin-top: 12pt; }
  [lang='ur'] { font-size: 12pt; }
  footer { display: flex; justify-content: space-between; align-items: flex-end; gap: 16pt;
    padding-top: 32pt; }
  .signature { flex: 0 0 170pt; padding-top: 4pt; border-top: 0.5pt solid #0F172A; }
`;

function formatEnglishDate(date) {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${t(`common:format.months.short.${month - 1}`)} ${year}`;
}

function renderTypedText(text) {
  return html`<p class="typed" dir="auto">${text}</p>`;
}

function renderLetterhead({ prescriber, createdAt, updatedAt, version }) {
  return html`<header>
    <div>
      <h1>${t('common:format.doctorName', { name: prescriber.name })}</h1>
      <p>
        ${t(`doctors:specialists.${prescriber.specialty}`)} · ${t('printing.licence')}
        ${prescriber.licenceNo}
      </p>
      <p><bdi>${prescriber.clinicAddress}</bdi></p>
    </div>
    <div class="issue">
      <p class="name">${t('detail.title')}</p>
      <p>${t('issuedOn', { date: formatEnglishDate(toPakistanDate(createdAt)) })}</p>
      <p>
        ${version > 1 && t('changedOn', { date: formatEnglishDate(toPakistanDate(updatedAt)) })}
      </p>
    </div>
  </header>`;
}

function renderAllergies({ substances, hasNoKnownAllergies }) {
  if (substances.length > 0) return html`<bdi class="warning">${substances.join(', ')}</bdi>`;
  return t(hasNoKnownAllergies ? 'printing.noKnownAllergies' : 'printing.allergiesNotRecorded');
}

function renderPatient(prescription) {
  const { id, version, patient, allergies } = prescription;
  const details = [formatAge(patient, 'en'), t(`common:sexes.${patient.sex}`)];
  return html`<div class="patient">
    <p><bdi class="name">${patient.name}</bdi> · ${details.join(' · ')}</p>
    <p>${t('printing.allergies')}: ${renderAllergies(allergies)}</p>
    <p><small>${t('printing.id')} ${id} · ${t('version', { version })}</small></p>
    <p class="warning">${!isInEffect(prescription) && t('printing.notInEffect')}</p>
  </div>`;
}

function renderDirections(item) {
  if (item.discontinuedAt) {
    const date = formatEnglishDate(toPakistanDate(item.discontinuedAt));
    return html`<p class="warning">${t('printing.discontinued', { date })}</p>`;
  }
  return html`<p><b>${formatDoseSchedule(item, 'en')}</b></p>
    <p lang="ur" dir="rtl">${item.schedule && formatDoseSchedule(item, 'ur')}</p>
    ${renderTypedText(item.directions)}`;
}

/** Each row names the patient, because iOS does not repeat a table's header on later pages. */
function renderItem({ patient, items }, item, index) {
  const position = t('printing.position', { number: index + 1, total: items.length });
  const hasQuantity = item.quantity != null && !item.discontinuedAt;
  return html`<tr>
    <td>
      <p class="name"><bdi>${item.discontinuedAt ? html`<s>${item.drug}</s>` : item.drug}</bdi></p>
      <p class="name"><bdi>${item.dose}</bdi></p>
      <p>
        <small>${position} · <bdi>${patient.name}</bdi></small>
      </p>
    </td>
    <td>${renderDirections(item)}</td>
    <td>
      <p><small>${t('printing.start')}</small> ${formatEnglishDate(item.startDate)}</p>
      <p>
        <small>${t('printing.stop')}</small>
        ${item.stopDate ? formatEnglishDate(item.stopDate) : t('printing.noStopDate')}
      </p>
    </td>
    <td>${hasQuantity ? formatDoseAmount(item.quantity, item.doseUnit, 'en') : '–'}</td>
  </tr>`;
}

function renderFooter({ prescriber, patient, refillCount, remainingFillCount, notes }) {
  return html`<div class="notes">
      ${
        notes &&
        html`<p><b>${t('notes')}</b></p>
          ${renderTypedText(notes)}`
      }
    </div>
    <footer>
      <div>
        <p>
          <b>${t('refills')}: ${refillCount}</b> · ${t('printing.fillsLeft')}: ${remainingFillCount}
        </p>
        <p>
          <small>${t('printing.end')} <bdi>${patient.name}</bdi></small>
        </p>
        <p><small>${t('printing.issuedWith')}</small></p>
      </div>
      <div class="signature">
        <p>${t('common:format.doctorName', { name: prescriber.name })}</p>
        <p><small>${t('printing.licence')} ${prescriber.licenceNo}</small></p>
      </div>
    </footer>`;
}

/** @param {import('@/services/apiTypes').PrescriptionDocument} prescription */
export function renderPrescriptionHtml(prescription) {
  const body = html`${renderLetterhead(prescription)}
    <table>
      <col width="24%" />
      <col width="45%" />
      <col width="19%" />
      <col width="12%" />
      <thead>
        <tr>
          <td colspan="4">${renderPatient(prescription)}</td>
        </tr>
        <tr>
          <th>${t('printing.medicine')}</th>
          <th>${t('printing.directions')}</th>
          <th>${t('printing.dates')}</th>
          <th>${t('quantity')}</th>
        </tr>
      </thead>
      <tbody>
        ${prescription.items.map((item, index) => renderItem(prescription, item, index))}
      </tbody>
    </table>
    ${renderFooter(prescription)}`;
  return renderHtmlDocument({ title: t('detail.title'), styles: STYLES, body });
}
