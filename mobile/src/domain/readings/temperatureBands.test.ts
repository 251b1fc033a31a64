import { getTemperatureBand } from './temperatureBands';

test.each([
  [null, 'unknown'],
  [0, 'normal'],
  [49.99, 'normal'],
  [50, 'warning'],
  [70, 'warning'],
  [70.01, 'critical'],
])('%s °C is %s', (temperatureC, expected) => {
  expect(getTemperatureBand(temperatureC)).toBe(expected);
});
