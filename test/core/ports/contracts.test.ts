import { createNodeByteMover } from '../../../dev/node/bytes';
import { nodeEngine } from '../../../dev/node/engine';
import { diskSources } from '../../../dev/node/Sources';
import { byteMoverContract } from '../../contracts/byteMover';
import { engineContract } from '../../contracts/engine';
import { scratchFolder } from '../../support/scratch';

const subject = () => ({
  bytes: createNodeByteMover(diskSources),
  engine: nodeEngine,
  folder: scratchFolder(),
});

describe.each([
  ['Engine', engineContract],
  ['ByteMover', byteMoverContract],
])('the Node %s', (_, contract) => {
  test.each(Object.entries(contract))('%s', (_name, run) => run(subject()));
});
