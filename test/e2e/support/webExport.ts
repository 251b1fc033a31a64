import express, { type Router } from 'express';
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_PATH } from '../../../dev/devApi';
import { resolveProjectPath } from '../../../dev/processes/projectPaths';
import { EXPO_CLI_OPTIONS, EXPO_CLI_PATH } from '../../../dev/server/expoCli';
import { listBundledSources, listFiles } from '../../support/bundledSources';

const OUTPUT_DIRECTORY = resolveProjectPath('dev/dist');
const INPUT_HASH_PATH = path.join(OUTPUT_DIRECTORY, 'inputs.sha256');

/** What the last export was made from. A new module changes the file that imports it. */
function listInputPaths(): string[] {
  const configFiles = ['package-lock.json', 'dev/app.json', 'dev/public/index.html'];
  const assets = listFiles(resolveProjectPath('mobile/assets'));
  const inputs = [...listBundledSources(OUTPUT_DIRECTORY), ...configFiles, ...assets];
  return inputs.map((input) => resolveProjectPath(input)).filter(existsSync);
}

function computeInputHash(): string {
  const hash = createHash('sha256');
  for (const inputPath of listInputPaths()) {
    hash.update(inputPath).update(readFileSync(inputPath));
  }
  return hash.digest('hex');
}

/** Exports the dev project for the web, unless the last export is still current. */
export function exportWebApp(): void {
  if (existsSync(INPUT_HASH_PATH) && readFileSync(INPUT_HASH_PATH, 'utf8') === computeInputHash()) {
    return;
  }
  const startedAtMs = Date.now();
  const args = ['export', '--platform', 'web', '--no-minify', '--source-maps'];
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...EXPO_CLI_OPTIONS,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  // A file that was edited during the export may be missing from it.
  if (listInputPaths().every((inputPath) => statSync(inputPath).mtimeMs < startedAtMs)) {
    writeFileSync(INPUT_HASH_PATH, computeInputHash());
  }
}

export function createExportRouter(): Router {
  return express
    .Router()
    .use(express.static(OUTPUT_DIRECTORY))
    .get(APP_PATH, (_, response) => response.sendFile('index.html', { root: OUTPUT_DIRECTORY }));
}
