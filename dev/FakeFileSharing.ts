import type { FileSharing, FileType } from '@/lib/services/fileSharing';
import type { View } from 'react-native';

import { waitForever, type Scenario } from './scenario';

interface SharedFile {
  fileName: string;
  fileType: FileType;
  content: string;
}

/** Keeps files in memory and records what was shared. `scenario.sharing` fails or hangs each write. */
export class FakeFileSharing implements FileSharing {
  /** Content by file name: a CSV's text, a PDF's markup or an image's base64. */
  readonly files = new Map<string, string>();
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly scenario: Scenario) {}

  async readAssetBase64(assetId: number): Promise<string> {
    return btoa(`asset ${assetId}`);
  }

  async appendText(fileName: string, text: string): Promise<void> {
    await this.applyScenario();
    this.files.set(fileName, (this.files.get(fileName) ?? '') + text);
  }

  async writePdf(fileName: string, html: string, signal: AbortSignal): Promise<void> {
    await this.applyScenario();
    if (!signal.aborted) this.files.set(fileName, html);
  }

  async writeImage(fileName: string, view: View): Promise<void> {
    await this.applyScenario();
    this.files.set(fileName, await this.captureView(view));
  }

  async shareFile(fileName: string, fileType: FileType): Promise<void> {
    this.sharedFiles.push({ fileName, fileType, content: this.readFile(fileName) });
  }

  async shareText(text: string): Promise<void> {
    await this.applyScenario();
    this.sharedTexts.push(text);
  }

  async deleteExportedFiles(): Promise<void> {
    this.files.clear();
  }

  protected async captureView(_view: View): Promise<string> {
    return btoa('image');
  }

  protected readFile(fileName: string): string {
    const content = this.files.get(fileName);
    if (content === undefined) throw new Error(`fileName "${fileName}" has not been written`);
    return content;
  }

  private async applyScenario(): Promise<void> {
    if (this.scenario.sharing === 'hang') await waitForever();
    if (this.scenario.sharing === 'fail') throw new Error('scenario.sharing is "fail"');
  }
}
