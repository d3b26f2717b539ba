import { printAsync } from 'expo-print';

import { printing } from './printing';

jest.mock('react-native-share', () => ({}));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: async () => ({ uri: 'file:///cache/print.pdf' }),
}));

const JOB = { html: '<p>Chart</p>', pageSize: { width: 595, height: 842 }, margin: 45 };

function rejectPrinting(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }));
}

it('treats a dismissed print dialog as done', async () => {
  rejectPrinting('ERR_PRINT_INCOMPLETE');

  await expect(printing.printHtml(JOB)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  rejectPrinting('ERR_PRINTING_JOB_FAILED');

  await expect(printing.printHtml(JOB)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
