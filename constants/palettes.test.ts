import { expect, test } from 'vitest';
import { PALETTES, TONES } from './palettes';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
const tinted = (colour, ground) => colour.map((channel, place) => 0.15 * channel + 0.85 * ground[place]);

function contrast(...colours) {
  const [darker, lighter] = colours
    .map((colour) => colour.map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4)))
    .map(([red, green, blue]) => 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)
    .sort((a, b) => a - b);
  return lighter / darker;
}

test.each(['dark', 'light'])('all text in the %s theme has a contrast of 4.5', (theme) => {
  const colour = (name) => channels(PALETTES[theme].green[name]);
  const onGrounds = TONES.flatMap((tone) =>
    ['page', 'card', 'panel', 'hairline'].map((ground) => [tone, ground, colour(ground)]),
  );
  const inTags = TONES.filter((tone) => tone !== 'faint').flatMap((tone) =>
    ['page', 'card'].map((ground) => [
      tone,
      `tinted ${ground}`,
      tinted(channels(PALETTES[theme].green.tints[tone]), colour(ground)),
    ]),
  );
  const onBrand = ['brand', 'brandDeep'].map((ground) => ['onBrand', ground, colour(ground)]);

  const tooFaint = [...onGrounds, ...inTags, ...onBrand].filter(
    ([tone, , ground]) => contrast(colour(tone), ground) < 4.5,
  );
  expect(tooFaint.map(([tone, ground]) => `${tone} on ${ground}`)).toEqual([]);
});

test.each(['dark', 'light'])('every chart line in the %s theme has a contrast of 3', (theme) => {
  const { strokes, panel } = PALETTES[theme].green;
  expect(TONES.filter((tone) => contrast(channels(strokes[tone]), channels(panel)) < 3)).toEqual([]);
});
