import { findTerminalJob, isOtherTerminal, isSameTerminal } from './terminalMatching';

test.each([
  ['the same serial on another SSID', ['A', 'Two'], ['A', 'One'], true, false],
  ['another serial', ['B', null], ['A', null], false, true],
  ['a serial where none was reported', ['B', null], [null, null], false, true],
  ['a serial missing from one poll', [null, 'One'], ['A', 'One'], false, false],
  ['a serial missing after an interruption', [null, null], ['A', null], true, true],
  ['no serial on another SSID', [null, 'Two'], [null, 'One'], false, true],
  ['no serial on a hidden SSID', [null, null], [null, 'One'], true, false],
])('isOtherTerminal with %s', (_name, observed, connected, wasInterrupted, expected) => {
  const toFingerprint = ([serial, ssid]) => ({ serial, ssid });

  expect(isOtherTerminal(toFingerprint(observed), toFingerprint(connected), wasInterrupted)).toBe(
    expected,
  );
});

test.each([
  [{ lastSeen: 60_000 }, true],
  [{ lastSeen: 3_600_000 }, false],
  [{ ssid: 'Two' }, false],
])(
  'a terminal with no serial, seen again with %j, continues its record: %s',
  (changes, expected) => {
    const record = { serial: null, ipAddress: '127.0.0.1', ssid: 'One', lastSeen: 0 };

    expect(isSameTerminal(record, { ...record, ...changes })).toBe(expected);
  },
);

test.each([
  ['commissioning', 'latest'],
  ['reported', undefined],
])('with the latest job %s, a terminal with no serial belongs to job %s', (state, expectedId) => {
  const jobs = [
    { id: 'older', state: 'failed', editSequence: 1 },
    { id: 'latest', state, editSequence: 2 },
  ];

  expect(findTerminalJob(jobs, null)?.id).toBe(expectedId);
});
