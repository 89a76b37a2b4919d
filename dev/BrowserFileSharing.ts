import type { FileType } from '@/lib/services/fileSharing';
import { Asset } from 'expo-asset';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { FakeFileSharing } from './FakeFileSharing';

/** Downloads what a phone would share. A page cannot print to a file, so a PDF downloads as its markup. */
export class BrowserFileSharing extends FakeFileSharing {
  override async readAssetBase64(assetId: number): Promise<string> {
    const response = await fetch(Asset.fromModule(assetId).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  }

  override async shareFile(fileName: string, fileType: FileType): Promise<void> {
    const content = this.readFile(fileName);
    if (fileType === 'png') downloadFile(fileName, decodeBase64(content));
    else downloadFile(fileType === 'pdf' ? `${fileName}.html` : fileName, content);
  }

  override async shareText(text: string): Promise<void> {
    await super.shareText(text);
    downloadFile('folga-summary.txt', text);
  }

  protected override captureView(view: View): Promise<string> {
    return captureRef(view, { format: 'png', result: 'base64' });
  }
}

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
}

function downloadFile(fileName: string, content: BlobPart): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}
