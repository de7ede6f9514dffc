import { UserError, userMessage } from '../../src/core/common/errors';
import type { Services } from '../../src/core/services';
import { exportCommand } from './export';
import { formulaCommand } from './formula';
import { openCommand } from './open';
import { sqlCommand } from './sql';
import { timeCommand } from './time';
import { withScratchLibrary } from './withScratchLibrary';

/** What a command returns is printed as JSON. */
type Command = (services: Services, args: string[]) => Promise<unknown>;

const COMMANDS = new Map<string, Command>([
  ['open', openCommand],
  ['time', timeCommand],
  ['sql', sqlCommand],
  ['formula', formulaCommand],
  ['export', exportCommand],
]);

const USAGE = `Usage: npm run -s headless -- COMMAND
  open PATH [--rows N]
  time FILE [--sort COL] [--values COL] [--filter COL=VALUE] [--search TEXT] [--pivot ROW,COL,VALUE]
  sql DIR
  formula FILE FORMULA...
  export FILE OUT [CELL=INPUT...]`;

async function main([name, ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (!command || args.length === 0) {
    throw new UserError(USAGE);
  }

  const result = await withScratchLibrary(services => command(services, args));
  if (result !== undefined) {
    console.log(JSON.stringify(result));
  }
}

main(process.argv.slice(2)).catch((error: NodeJS.ErrnoException) => {
  const isBadOption = error.code?.startsWith('ERR_PARSE_ARGS');

  console.error(isBadOption ? USAGE : userMessage(error));
  if (process.env.DEBUG) {
    console.error(error);
  }
  process.exitCode = 1;
});
