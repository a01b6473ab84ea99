import { Directory } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printing } from './printing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => ({ exists: true, delete: jest.fn() })),
  File: jest.fn((uri) => ({
    uri,
    rename(name) {
      this.uri = uri.replace(/[^/]+$/, name);
    },
  })),
}));

test('prints on A4 paper', async () => {
  await printing.printHtml('<p>Text</p>');

  expect(printAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: '<p>Text</p>', width: 595, height: 842 }),
  );
});

test('does not report a closed print dialog as a failure', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printing.printHtml('<p>Text</p>')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });

  await expect(printing.printHtml('<p>Text</p>')).rejects.toEqual({
    code: 'ERR_PRINTING_JOB_FAILED',
  });
});

test('shares the PDF under the given file name', async () => {
  await printing.sharePdf('<p>Text</p>', 'summary.pdf');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Print/summary.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('deletes the directory of exported files', () => {
  printing.deleteExportedFiles();

  expect(Directory).toHaveBeenLastCalledWith('file:///cache', 'Print');
  expect(Directory.mock.results.at(-1).value.delete).toHaveBeenCalled();
});
