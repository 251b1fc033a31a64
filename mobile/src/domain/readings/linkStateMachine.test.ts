import { applyPollFailure, applyPollSuccess } from './linkStateMachine';

const HOUR_MS = 3_600_000;
const REBOOTING_LINK = {
  linkState: 'rebooting',
  failureCount: 5,
  expectedOutage: { linkState: 'rebooting', bootId: 'boot-1', requestedAt: 2 * HOUR_MS },
};

describe('after the clock is set back during a reboot', () => {
  test('a silent terminal is lost', () => {
    expect(applyPollFailure(REBOOTING_LINK, HOUR_MS).linkState).toBe('lost');
  });

  test('a terminal that did not restart is connected', () => {
    expect(applyPollSuccess(REBOOTING_LINK, 'boot-1', HOUR_MS).linkState).toBe('connected');
  });
});
