import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { fileSharing } from '@/lib/device/fileSharing';

// expo-file-system runs on the in-memory native module that it ships for Jest.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const CARD_VIEW = {} as View;

const getExportedFile = (fileName: string) => new File(Paths.cache, 'exports', fileName);
const getPrintedFile = () => new File(Paths.cache, 'Print', 'a1b2.pdf');

async function printToCache() {
  const file = getPrintedFile();
  file.create({ intermediates: true });
  file.write('%PDF');
  return { uri: file.uri, numberOfPages: 1 };
}

function writePdf(signal = new AbortController().signal) {
  return fileSharing.writePdf('report.pdf', '<p>Report</p>', signal);
}

function mockAssetDownload(localUri: string | null) {
  const asset = { downloadAsync: async () => ({ localUri }) };
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset as Asset);
}

beforeEach(async () => {
  jest.mocked(printToFileAsync).mockImplementation(printToCache);
  await fileSharing.deleteExportedFiles();
});

describe('readAssetBase64', () => {
  it('encodes the local copy of the asset', async () => {
    const fontFile = new File(Paths.cache, 'font.ttf');
    fontFile.write('abc');
    mockAssetDownload(fontFile.uri);

    await expect(fileSharing.readAssetBase64(7)).resolves.toBe('YWJj');
  });

  it('rejects when the asset has no local copy', async () => {
    mockAssetDownload(null);

    await expect(fileSharing.readAssetBase64(7)).rejects.toThrow('assetId 7 has no localUri');
  });
});

describe('appendText', () => {
  it('encodes a leading byte order mark as UTF-8', async () => {
    await fileSharing.appendText('rows.csv', '\ufeffí');

    expect([...(await getExportedFile('rows.csv').bytes())]).toEqual([
      0xef, 0xbb, 0xbf, 0xc3, 0xad,
    ]);
  });

  it('keeps the text of earlier calls', async () => {
    await fileSharing.appendText('rows.csv', 'first,');
    await fileSharing.appendText('rows.csv', 'second');

    await expect(getExportedFile('rows.csv').text()).resolves.toBe('first,second');
  });
});

describe('writePdf', () => {
  it('prints on A4 paper', async () => {
    await writePdf();

    expect(printToFileAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ html: '<p>Report</p>', width: 595, height: 842 }),
    );
  });

  it('moves the printed file to fileName', async () => {
    await writePdf();

    await expect(getExportedFile('report.pdf').text()).resolves.toBe('%PDF');
    expect(getPrintedFile().exists).toBe(false);
  });

  it('leaves no file when the signal is aborted while printing', async () => {
    const controller = new AbortController();

    const writePromise = writePdf(controller.signal);
    controller.abort();
    await writePromise;

    expect(getPrintedFile().exists).toBe(false);
    expect(getExportedFile('report.pdf').exists).toBe(false);
  });

  it('rejects when printing fails', async () => {
    jest.mocked(printToFileAsync).mockRejectedValueOnce(new Error('ERR_PDF_NOT_RENDERED'));

    await expect(writePdf()).rejects.toThrow('ERR_PDF_NOT_RENDERED');
  });
});

describe('writeImage', () => {
  it('decodes the capture into the file', async () => {
    jest.mocked(captureRef).mockResolvedValueOnce('iVBORw==');

    await fileSharing.writeImage('card.png', CARD_VIEW);

    expect([...(await getExportedFile('card.png').bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
  });

  it('rejects when the capture fails', async () => {
    jest.mocked(captureRef).mockRejectedValueOnce(new Error('E_UNABLE_TO_SNAPSHOT'));

    await expect(fileSharing.writeImage('card.png', CARD_VIEW)).rejects.toThrow(
      'E_UNABLE_TO_SNAPSHOT',
    );
  });
});

describe('shareFile', () => {
  it.each([
    ['pdf', 'application/pdf'],
    ['csv', 'text/csv'],
    ['png', 'image/png'],
  ] as const)('shares the URI of a %s file as %s', async (fileType, mimeType) => {
    await fileSharing.shareFile(`report.${fileType}`, fileType);

    expect(shareAsync).toHaveBeenLastCalledWith(
      `file:///mock/cache/exports/report.${fileType}`,
      expect.objectContaining({ mimeType }),
    );
  });

  it('keeps the file for the receiving app after the share sheet closes', async () => {
    await writePdf();

    await fileSharing.shareFile('report.pdf', 'pdf');

    expect(getExportedFile('report.pdf').exists).toBe(true);
  });

  it('rejects while another share is in progress', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_IN_PROGRESS'));

    await expect(fileSharing.shareFile('report.pdf', 'pdf')).rejects.toThrow(
      'ERR_SHARING_IN_PROGRESS',
    );
  });
});

describe('shareText', () => {
  it('passes the text as the message', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'sharedAction' });

    await fileSharing.shareText('January: 77%');

    expect(Share.share).toHaveBeenLastCalledWith({ message: 'January: 77%' });
  });

  it('resolves when the user dismisses the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValueOnce({ action: 'dismissedAction' });

    await expect(fileSharing.shareText('January: 77%')).resolves.toBeUndefined();
  });
});

describe('deleteExportedFiles', () => {
  it('deletes an exported file', async () => {
    await writePdf();

    await fileSharing.deleteExportedFiles();

    expect(getExportedFile('report.pdf').exists).toBe(false);
  });

  it('deletes a PDF that was printed but never moved', async () => {
    await printToCache();

    await fileSharing.deleteExportedFiles();

    expect(getPrintedFile().exists).toBe(false);
  });

  it('resolves when nothing has been exported', async () => {
    await expect(fileSharing.deleteExportedFiles()).resolves.toBeUndefined();
  });
});
