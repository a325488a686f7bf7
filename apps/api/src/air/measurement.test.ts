import { expect, it } from 'vitest';
import {
  getMeasurementDate,
  getNewestPublishedTime,
  normalizeConcentration,
} from './measurement.js';

it.each([
  [-999, null],
  [-5.1, null],
  [-5, 0],
  [-0.2, 0],
  [4999.9, 4999.9],
  [5000, null],
  [NaN, null],
])('normalizes the raw value %d to %s', (rawValue, expected) => {
  expect(normalizeConcentration(rawValue)).toBe(expected);
});

it.each([
  ['2027-01-15T00:00:00+01:00', '2027-01-14'],
  ['2027-01-15T01:00:00+01:00', '2027-01-15'],
  ['2027-07-15T00:00:00+02:00', '2027-07-14'],
  ['2027-07-15T01:00:00+02:00', '2027-07-15'],
])('assigns the hour ending at %s to %s', (time, date) => {
  expect(getMeasurementDate(Date.parse(time))).toBe(date);
});

it.each([
  ['2027-01-15T10:29:00Z', '2027-01-15T08:00:00Z'],
  ['2027-01-15T10:30:00Z', '2027-01-15T09:00:00Z'],
])('expects at %s the hour ending at %s', (now, time) => {
  expect(getNewestPublishedTime(new Date(now))).toBe(Date.parse(time));
});
