import { newId } from './ids';

/** Where things live in the data folder. No user's text is ever in a path. */
export class Paths {
  readonly sheets: string;
  /** Emptied at every start. */
  readonly scratch: string;
  readonly downloads: string;
  readonly models: string;

  constructor(readonly root: string) {
    this.sheets = `${root}/sheets`;
    this.scratch = `${root}/scratch`;
    this.downloads = `${root}/downloads`;
    this.models = `${root}/models`;
  }

  sheet(sheetId: string): string {
    return `${this.sheets}/${sheetId}`;
  }

  newScratch(suffix = ''): string {
    return `${this.scratch}/${newId()}${suffix}`;
  }
}
