import type { View } from 'react-native';

/** A4, in points. iOS takes the margin from the print options and Android from the markup. */
export const PDF_PAGE = { width: 595, height: 842, margin: 36 } as const;

export type FileType = 'pdf' | 'csv' | 'png';

/** Writes files to a private export directory and opens the system share sheet. */
export interface FileSharing {
  /** `assetId` is what `require` returns for a bundled file. */
  readAssetBase64(assetId: number): Promise<string>;
  /** Appends `text` as UTF-8, and creates the file if it is absent. */
  appendText(fileName: string, text: string): Promise<void>;
  /** Printing cannot be interrupted: once `signal` is aborted, its result is discarded. */
  writePdf(fileName: string, html: string, signal: AbortSignal): Promise<void>;
  /** `view` must be on screen, opaque and not collapsable. */
  writeImage(fileName: string, view: View): Promise<void>;
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  shareFile(fileName: string, fileType: FileType): Promise<void>;
  shareText(text: string): Promise<void>;
  deleteExportedFiles(): Promise<void>;
}
