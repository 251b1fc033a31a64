import assert from 'node:assert/strict';
import { resolveProjectPath } from '../../dev/processes/projectPaths';
import { listBundledSources } from '../support/bundledSources';

const SHIPPED_SOURCE_PATTERN = /^(mobile|shared)\/(?!.*\.test\.)/;

// Reads the source maps that `npm run build` wrote.
for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(resolveProjectPath('mobile/dist/_expo/static/js', platform));
  assert(sources.includes('mobile/index.ts'), `No ${platform} source map lists mobile/index.ts`);
  const unexpectedSources = sources.filter((source) => !SHIPPED_SOURCE_PATTERN.test(source));
  assert.deepEqual(unexpectedSources, []);
  console.log(`${platform}: ${sources.length} project files, none from dev/ or test/`);
}
