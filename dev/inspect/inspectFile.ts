import { inspectEphemeris } from './inspectEphemeris';

const INSPECTORS = new Map<string, (filePath: string) => Promise<object>>([
  ['ephemeris', inspectEphemeris],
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
