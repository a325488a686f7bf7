import { createPartialReading, createReading } from '@test/fixtures';

import { createAirText } from '../air-text';
import { listAdvice } from './advice';

const SMOG_HOUR = { 'PM2.5': { value: 88, band: 'extremely_poor' } };

const getAdvice = (reading, isStale = false) =>
  listAdvice({ reading, isStale }, createAirText('en'));
const listKinds = (advice) => advice.map(({ kind }) => kind);

it.each([
  [1, /good time to be outside/, /No extra care/],
  [2, /usual time outside/, /No extra care/],
  [3, /No need to change/, /If you have symptoms/],
  [4, /If you cough/, /Consider less activity/],
  [5, /If you cough/, /Cut down on activity/],
  [6, /Cut down on activity outdoors/, /Avoid activity outdoors/],
])('advises both audiences at index %d', (eaqi, everyonePattern, sensitivePattern) => {
  expect(getAdvice(createReading({ eaqi }))).toMatchObject([
    { kind: 'everyone', message: expect.stringMatching(everyonePattern) },
    { kind: 'sensitive', message: expect.stringMatching(sensitivePattern) },
  ]);
});

describe.each([
  [1, []],
  [2, []],
  [3, ['sensitive']],
  [4, ['everyone', 'sensitive']],
  [6, ['everyone', 'sensitive']],
])('at index %d', (eaqi, expectedAudiences) => {
  it('a stale reading gives only cautions', () => {
    const advice = getAdvice(createReading({ eaqi }), true);
    expect(listKinds(advice)).toEqual(['stale', ...expectedAudiences]);
  });

  it('a partial reading gives only cautions', () => {
    const advice = getAdvice(createPartialReading({ eaqi }));
    expect(listKinds(advice)).toEqual(['partial', ...expectedAudiences]);
  });
});

it('gives the advice of the last hour during a spike', () => {
  expect(getAdvice(createReading({ eaqi: 2, lastHour: SMOG_HOUR }))).toMatchObject([
    { message: expect.stringMatching(/^PM2\.5 reached 88\.0\sµg\/m³ \(extremely poor\)/) },
    { message: 'Cut down on activity outdoors.' },
    { message: 'Avoid activity outdoors.' },
  ]);
});

it('warns of a particle spike when too few hours exist for a mean', () => {
  const advice = getAdvice(createPartialReading({ lastHour: SMOG_HOUR }));
  expect(listKinds(advice)).toEqual(['partial', 'spike', 'everyone', 'sensitive']);
});

it('does not call a stale spike the last hour', () => {
  const [, spike] = getAdvice(createReading({ lastHour: SMOG_HOUR }), true);
  expect(spike.title).toBe('Much worse in the last measured hour');
});
