import { inspectEphemeris } from './inspectEphemeris';
import { inspectLog } from './inspectLog';
import { inspectSky } from './inspectSky';

const INSPECTORS = new Map<string, (filePath: string) => Promise<object>>([
  ['ephemeris', inspectEphemeris],
  ['log', inspectLog],
  ['sky', inspectSky],
]);

async function inspectFile([kind = '', filePath]: string[]): Promise<object> {
  const inspect = INSPECTORS.get(kind);
  if (!inspect || filePath === undefined) {
    throw new Error(`Usage: npm run -s inspect -- <${[...INSPECTORS.keys()].join('|')}> FILE`);
  }
  return inspect(filePath);
}

inspectFile(process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(error.message.replace(/\s+/g, ' '));
    process.exitCode = 1;
  },
);
