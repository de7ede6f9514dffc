import { BEST_SPEED, zip } from 'react-native-zip-archive';
import type { Archives } from '../ports/Archives';

export const phoneArchives: Archives = {
  async zipFolder(folderPath, zipPath, signal) {
    await zip(folderPath, zipPath, { compressionLevel: BEST_SPEED, signal });
  },
};
