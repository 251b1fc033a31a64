import type { ChartedChannel, LogField } from '../../../types/log.types';
import { RADIANS_PER_DEGREE } from '../../angles';

// The patterns match a heading in lower case, without its spaces and punctuation.
const TIME_WORDS = 'date|time|stamp|epoch|unix|utc|gmt|iso|8601';
const TIME_FORMAT = '(yy|mm|dd|t?hh|ss)*';
export const TIME_PATTERN = new RegExp(
  `^(log|logged|sample|reading|recorded|created|measurement|event|system|gps|local)?` +
    `(t|ts|at|${TIME_WORDS})(and|${TIME_WORDS})*${TIME_FORMAT}` +
    `(local|z|s|secs?|seconds|ms|millis|milliseconds)?$`,
);
export const DATE_PATTERN = new RegExp(
  `^(utc|log|local)?(date|day)(utc|gmt|local)?${TIME_FORMAT}$`,
);
/** A local or an elapsed time, which is used only when the log has no other. */
export const SECONDARY_TIME_PATTERN = /local|^(t|time)(s|secs?|seconds|ms)$/;
export const TIME_ZONE_PATTERN = /(UTC|GMT) ?[-+−]\d\d?(:?\d\d)?/i;

/** Words that say where or how a value is measured. Others, such as `limit`, name another value. */
const QUALIFIERS = [
  'average|avg|mean|current|actual|measured|value|level|fromlevel|true|compass',
  'antenna|ant|dish|terminal|ut|panel|modem|mount|unit|device|system|board|sensor|internal',
  'pcu|odu|cpu|ins|imu|gps|gnss|signal|rx|downlink|dl|forward|link|a0|\\d',
].join('|');

/** Fewer words may qualify a direction, because an `actual` one is in the panel's own frame. */
const DIRECTION_QUALIFIERS = 'antenna|current|true|target|satellite|sat|\\d';

interface Units {
  plain: string;
  converted: string;
}

const DECIBEL_UNITS: Units = { plain: 'db', converted: '' };
const ANGLE_UNITS: Units = { plain: 'angle|deg|degs|degrees?', converted: 'rad|radians' };
const TEMPERATURE_UNITS: Units = {
  plain: 'deg|degrees|c|celsius',
  converted: 'f|fahrenheit|k|kelvin',
};

/** The pattern's last group captures a unit that needs conversion. */
function createHeadingPattern(names: string, units: Units, qualifiers = QUALIFIERS): RegExp {
  return new RegExp(
    `^(${qualifiers})*(${names})(${qualifiers}|in|${units.plain})*(${units.converted})?$`,
  );
}

/** Where several headings name one field, the earlier pattern wins. */
export const FIELD_PATTERNS: readonly (readonly [LogField, RegExp])[] = [
  ['sinrDb', createHeadingPattern('sinr', DECIBEL_UNITS)],
  ['sinrDb', createHeadingPattern('snr|cinr|snir', DECIBEL_UNITS)],
  ['yawDeg', createHeadingPattern('(yaw|heading|hdg){1,2}|a0truenorth', ANGLE_UNITS)],
  ['tiltDeg', createHeadingPattern('tilt|inclination', ANGLE_UNITS)],
  ['pitchDeg', createHeadingPattern('pitch', ANGLE_UNITS)],
  ['rollDeg', createHeadingPattern('roll', ANGLE_UNITS)],
  ['temperatureC', createHeadingPattern('temperature|temp', TEMPERATURE_UNITS)],
  [
    'azimuthDeg',
    createHeadingPattern('a0targetcoord0|azimuth|az', ANGLE_UNITS, DIRECTION_QUALIFIERS),
  ],
  [
    'elevationDeg',
    createHeadingPattern('a0targetcoord1|elevation|elev|el', ANGLE_UNITS, DIRECTION_QUALIFIERS),
  ],
  ['satelliteId', /^(current|target)?(satellite|sat)(id|no|number)?$/],
];

export const CHANNEL_KEYWORDS: Record<ChartedChannel, RegExp> = {
  sinrDb: /si?nr/i,
  yawDeg: /yaw|heading/i,
  tiltDeg: /tilt/i,
  temperatureC: /temp(?!t)/i,
};

export const UNIT_CONVERSIONS: readonly (readonly [RegExp, (value: number) => number])[] = [
  [/^rad/, (radians) => radians / RADIANS_PER_DEGREE],
  [/^f/, (fahrenheit) => (fahrenheit - 32) / 1.8],
  [/^k/, (kelvin) => kelvin - 273.15],
];
