import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PDF_PAGE, type FileSharing, type FileType } from '@/lib/services/fileSharing';

const EXPORT_DIRECTORY_NAME = 'exports';
/** expo-print's output directory. A PDF stays there if the app is terminated before moving it. */
const PRINT_DIRECTORY_NAME = 'Print';

const SHARING_OPTIONS: Record<FileType, SharingOptions> = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  png: { mimeType: 'image/png', UTI: 'public.png' },
};

function prepareExportFile(fileName: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const fileSharing: FileSharing = {
  async readAssetBase64(assetId) {
    const { localUri } = await Asset.fromModule(assetId).downloadAsync();
    if (localUri === null) throw new Error(`asset with assetId ${assetId} has no localUri`);
    return new File(localUri).base64();
  },

  async appendText(fileName, text) {
    // Bytes, because a conversion to a native string may drop a leading byte order mark.
    await prepareExportFile(fileName).write(new TextEncoder().encode(text), { append: true });
  },

  async writePdf(fileName, html, signal) {
    const { width, height, margin } = PDF_PAGE;
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android's web view otherwise applies the system font scale to the page.
      textZoom: 100,
    });
    const printedFile = new File(uri);
    if (signal.aborted) printedFile.delete();
    else await printedFile.move(prepareExportFile(fileName), { overwrite: true });
  },

  async writeImage(fileName, view) {
    // A `tmpfile` result could be created in Android's external cache, outside the export directory.
    const base64 = await captureRef(view, { format: 'png', result: 'base64' });
    await prepareExportFile(fileName).write(base64, { encoding: 'base64' });
  },

  async shareFile(fileName, fileType) {
    const { uri } = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
    await shareAsync(uri, SHARING_OPTIONS[fileType]);
  },

  async shareText(text) {
    await Share.share({ message: text });
  },

  async deleteExportedFiles() {
    for (const directoryName of [EXPORT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
      const directory = new Directory(Paths.cache, directoryName);
      if (directory.exists) directory.delete();
    }
  },
};
