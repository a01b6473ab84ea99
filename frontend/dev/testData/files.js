const { readFileSync } = require('node:fs');

const FormData = require('form-data');

function readSampleFile(name, mimeType) {
  const path = require.resolve(`../../../backend/dev/sample-files/${name}`);
  return { name, mimeType, buffer: readFileSync(path) };
}

const SAMPLE_PDF = readSampleFile('lab-report.pdf', 'application/pdf');
const SAMPLE_IMAGE = readSampleFile('ecg.png', 'image/png');
const SAMPLE_LICENCE = readSampleFile('licence.png', 'image/png');

/** Resolves to an unattached File of `account`. */
function uploadSampleFile(api, account, { file = SAMPLE_PDF, label = 'Lab report' } = {}) {
  const form = new FormData();
  form.append('label', label);
  form.append('file', file.buffer, file.name);
  return account.post(`${api.url}/files`, form);
}

module.exports = { SAMPLE_IMAGE, SAMPLE_LICENCE, SAMPLE_PDF, uploadSampleFile };
