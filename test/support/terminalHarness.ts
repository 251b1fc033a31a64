import './mockNativeModules';
import { startTerminalStandIn } from '../../dev/terminal/standIn';
import { detectTerminal } from '../../mobile/src/services/terminal/detect.service';

/** Runs one stand-in for the calling test file, and resets it before each test. */
export function setUpStandIn() {
  let standIn;
  beforeAll(async () => {
    standIn = await startTerminalStandIn({ port: 0 });
  });
  beforeEach(() => standIn.reset());
  afterAll(() => standIn.stop());

  function connectToStandIn(controls = {}, options = {}) {
    standIn.setControls(controls);
    return detectTerminal({
      address: standIn.address,
      fetch,
      getRole: () => 'advanced',
      ...options,
    });
  }

  return { getStandIn: () => standIn, connectToStandIn };
}
