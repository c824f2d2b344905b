/** Under Jest an imported asset is its file's path. As in a release, only `localUri` can be read. */
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export class Asset {
  uri: string;
  localUri: string | null = null;

  private constructor(private file: string) {
    this.uri = `assets_${path.parse(file).name}`;
  }

  static fromModule = (file: string) => new Asset(file);

  static loadAsync = (files: string | string[]) =>
    Promise.all([files].flat().map((file) => new Asset(file).downloadAsync()));

  async downloadAsync() {
    this.localUri = pathToFileURL(this.file).href;
    return this;
  }
}
