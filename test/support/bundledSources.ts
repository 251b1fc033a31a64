import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** The absolute path of every file under `directory`. Empty when it does not exist. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) {
    return [];
  }
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The project's own files that Metro's source maps list, relative to the repository root. */
export function listBundledSources(outputDirectory: string): string[] {
  return listFiles(outputDirectory)
    .filter((filePath) => filePath.endsWith('.map'))
    .flatMap((mapPath): string[] => JSON.parse(readFileSync(mapPath, 'utf8')).sources)
    .filter((source) => source.startsWith('/') && !source.includes('/node_modules/'))
    .map((source) => source.slice(1));
}
