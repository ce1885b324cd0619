import { MODEL_SAMPLE_RATE } from '../../../functions/src/speech/audioLimits';
import { isSilent } from '../../../functions/src/speech/isSilent';

/** Ten seconds that start with a tone. */
function buildSamples({ amplitude = 0, toneSec = 10, dcOffset = 0 }) {
  return Float32Array.from(
    { length: 10 * MODEL_SAMPLE_RATE },
    (_, index) =>
      dcOffset + (index < toneSec * MODEL_SAMPLE_RATE ? amplitude * Math.sin(index / 5) : 0),
  );
}

describe('isSilent', () => {
  it.each([
    ['digital silence', {}],
    ['a faint hum', { amplitude: 0.002 }],
    ['a DC offset', { dcOffset: 0.1 }],
    ['a click', { amplitude: 0.9, toneSec: 0.05 }],
  ])('is true for %s', (_, signal) => {
    expect(isSilent(buildSamples(signal))).toBe(true);
  });

  it('is false for a quiet sound as long as a word', () => {
    expect(isSilent(buildSamples({ amplitude: 0.01, toneSec: 0.3 }))).toBe(false);
  });
});
