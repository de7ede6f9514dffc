import { UserError } from '../../src/core/common/errors';
import type { DeviceModels, ModelRunner } from '../../src/ports/ModelRunner';
import { cannedFor } from './modelQueries';

/** The size and checksum of a zero-filled file. */
export const DEMO_MODEL_FILE = {
  size: 24_000_000,
  sha256: '83917435f6d90d1d6376c90eef82c1360b22c0c74415be2acf61718e1facc8ac',
};

const FILLER =
  /\b(what|which|is|are|were|there|the|show|me|a|how many|(count|number)( of)?)\b|[?.'’]/g;

const cannedRunner: ModelRunner = {
  async propose(schema, _sampleRows, question) {
    const known = cannedFor(schema);
    const gist = question.text
      .toLowerCase()
      .replace(FILLER, '')
      .replace(/\b(per|(for |in )?each)\b/g, 'by')
      .replace(/\s+/g, ' ')
      .trim();

    const match = known.find(canned => canned.asks.test(gist));
    if (match) {
      return match.sql;
    }

    const examples = known.map(canned => `“${canned.example}”`).join(', ');
    throw new UserError(
      `This is a demo model, which knows only ${examples || 'a few questions about the samples'}. Choose a real one in Model settings.`,
    );
  },
};

/** Runs in the browser and in Node. The download needs `startModelRegistry`'s address. */
export function createStandInModels(registryUrl: string): DeviceModels {
  return {
    system: {
      ...cannedRunner,
      name: 'Demo model',
      status: async () => 'ready',
    },
    downloadable: {
      name: 'Demo download',
      file: { url: `${registryUrl}/demo.gguf`, ...DEMO_MODEL_FILE },
      runnerFor: () => cannedRunner,
    },
  };
}

export const standInModels = createStandInModels('');
