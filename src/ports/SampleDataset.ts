export type SampleId = 'logs' | 'city' | 'taxi';

export interface SampleDataset {
  id: SampleId;
  /** Who published the data, as shown on its card. */
  source: string;
  /** Several files arrive as one folder. */
  files: SampleFile[];
}

export interface SampleFile {
  name: string;
  url: string;
  /** As last published. The reply's own length has the final word. */
  size: number;
}
