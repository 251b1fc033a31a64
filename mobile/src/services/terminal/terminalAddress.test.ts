import fc from 'fast-check';
import { parseTerminalAddress, terminalAddressSchema } from './terminalAddress';

test.each([
  ['192.168.100.1', '192.168.100.1'],
  [' HTTP://10.0.0.1/ ', '10.0.0.1'],
  ['172,31,0,1', '172.31.0.1'],
  ['127.0.0.1:65535', '127.0.0.1:65535'],
])('accepts %j', (text, expectedAddress) => {
  expect(parseTerminalAddress(text)).toBe(expectedAddress);
});

test.each([
  '',
  'terminal.example',
  '192.168.100',
  '192.168.100.1.example',
  '192.168.100.1@203.0.113.7',
  '192.168.100.1/reboot',
  '192.168.100.1:0',
  '192.168.100.1:65536',
  '010.0.0.1',
  '2130706433',
  '0.0.0.0',
  '169.254.0.1',
  '172.32.0.1',
  '203.0.113.7',
])('rejects %j', (text) => {
  expect(() => parseTerminalAddress(text)).toThrow(/local address/);
});

test('accepts exactly the private and loopback ranges', () => {
  const octet = fc.nat(255);
  const firstOctet = fc.oneof(octet, fc.constantFrom(10, 127, 172, 192));
  const secondOctet = fc.oneof(octet, fc.constantFrom(15, 16, 31, 32, 168));
  fc.assert(
    fc.property(fc.tuple(firstOctet, secondOctet, octet, octet), (octets) => {
      const address = octets.join('.');
      const isLocal = /^(10|127|192\.168|172\.(1[6-9]|2\d|3[01]))\./.test(address);
      expect(terminalAddressSchema.safeParse(address).success).toBe(isLocal);
    }),
  );
});
