import '../phone/phoneRuntime';
// Creates every record store.
import '../../mobile/src/navigation/routeGroups';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeRecord } from '../../mobile/src/services/records/recordCodec';
import { USER_KIND } from '../../mobile/src/services/storage/userCache.service';
import { listRecordStores } from '../../mobile/src/store/records/recordStore';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

const fixtureNames = readdirSync(FIXTURE_DIRECTORY);
const kinds = [USER_KIND, ...listRecordStores().map((store) => store.kind)];

test.each(kinds)('version $version of $name has a fixture', ({ name, version }) => {
  expect(fixtureNames).toContain(`${name}.v${version}.json`);
});

test.each(fixtureNames)('%s opens with every stored value', (fixtureName) => {
  const text = readFileSync(path.join(FIXTURE_DIRECTORY, fixtureName), 'utf8');
  const kind = kinds.find(({ name }) => fixtureName.startsWith(`${name}.`));
  const { id, value } = JSON.parse(text);
  expect(decodeRecord(kind, text)).toMatchObject({ isReadable: true, id, value });
});
