import express, { type Router } from 'express';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_PATH } from '../../../dev/devApi';
import { resolveProjectPath } from '../../../dev/processes/projectPaths';
import { EXPO_CLI_OPTIONS, EXPO_CLI_PATH } from '../../../dev/server/expoCli';
import { listBundledSources, listFiles } from '../../support/bundledSources';

const OUTPUT_DIRECTORY = resolveProjectPath('dev/dist');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');

/** Hashes what the last export was made from. A new module changes the file that imports it. */
function computeInputHash(): string {
  const inputPaths = [
    ...listBundledSources(OUTPUT_DIRECTORY),
    'package-lock.json',
    'dev/app.json',
    'dev/public/index.html',
  ].map((source) => resolveProjectPath(source));
  const hash = createHash('sha256');
  for (const inputPath of [...inputPaths, ...listFiles(resolveProjectPath('mobile/assets'))]) {
    hash.update(inputPath).update(existsSync(inputPath) ? readFileSync(inputPath) : '');
  }
  return hash.digest('hex');
}

/** Exports the dev project for the web, unless the last export is still current. */
export function exportWebApp(): void {
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === computeInputHash()) {
    return;
  }
  const args = ['export', '--platform', 'web', '--no-minify', '--source-maps'];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...EXPO_CLI_OPTIONS,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  writeFileSync(INPUT_HASH_PATH, computeInputHash());
}

export function createExportRouter(): Router {
  return express
    .Router()
    .use(express.static(OUTPUT_DIRECTORY))
    .get(APP_PATH, (_, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
}
