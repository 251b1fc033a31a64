import fc from 'fast-check';
import { GUIDES } from '../../constants/guides/guides';
import { SYMPTOMS } from '../../constants/troubleshooting/symptoms';
import { searchSupport } from './supportSearch';
import { listRemedies } from './troubleshootingTree';

function listTopTitles(query) {
  return searchSupport(query)
    .slice(0, 3)
    .map(({ title }) => title);
}

test.each([
  ['ballast', 'Non-penetrating mount'],
  ['BALAST ', 'Non-penetrating mount'],
  ['non penetrating', 'Non-penetrating mount'],
  ['no wifi', 'No Wi-Fi'],
  ['no wi fi', 'No Wi-Fi'],
  ['ephem', 'Ephemeris failed'],
  ['gps', 'No position fix'],
  ['grounding', 'Working safely'],
  ['lightning', 'Working safely'],
  ['boat', 'Vehicle or vessel mount'],
  ['my antenna is too hot', 'Antenna is hot'],
  ['can’t connect', 'Wi-Fi but no terminal'],
  ['internet keeps dropping', 'Regular drops'],
  ['cable wet', 'Repair the cable'],
  ['vpn', 'Pause the VPN'],
  ['snow', 'Uncover the antenna'],
])('"%s" ranks "%s" in the first three results', (query, expectedTitle) => {
  expect(listTopTitles(query)).toContain(expectedTitle);
});

test('every guide, symptom and remedy is found by its title', () => {
  const pages = [...Object.values(GUIDES), ...Object.values(SYMPTOMS), ...listRemedies()];
  for (const { title } of pages) {
    expect(listTopTitles(title)).toContain(title);
  }
});

test('the excerpt is the sentence that matches', () => {
  expect(searchSupport('skylights')[0].excerpt).toContain('skylights');
});

test.each(['', '  ', '???', 'zzzzzz'])('"%s" has no result', (query) => {
  expect(searchSupport(query)).toEqual([]);
});

test('any query returns at most 15 results', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
      (query) => searchSupport(query).length <= 15,
    ),
  );
});
