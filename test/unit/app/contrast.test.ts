import assert from 'node:assert/strict';
import { test } from 'node:test';

import { themes } from '@/constants/theme';

const WCAG_AA_RATIO = 4.5;
const TONES = ['info', 'success', 'warning', 'danger', 'neutral'];

function parseColor(color) {
  return color.startsWith('#')
    ? [...color.match(/\w\w/g).map((hex) => parseInt(hex, 16)), 1]
    : color.match(/[\d.]+/g).map(Number);
}

/** Relative luminance of `layers`, composited from bottom to top. */
function computeLuminance(layers) {
  const [red, green, blue] = layers
    .map(parseColor)
    .reduce((below, above) =>
      below.map((value, index) => value + (above[index] - value) * above[3]),
    )
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor, backgroundLayers) {
  const ratio =
    (computeLuminance([textColor]) + 0.05) / (computeLuminance(backgroundLayers) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

for (const [themeName, theme] of Object.entries(themes)) {
  test(`text meets WCAG AA in the ${themeName} theme, on panels over white and black too`, () => {
    const colors = { ...theme.colors, white: '#FFFFFF', black: '#000000' };
    const backgrounds = [['background'], ['surface'], ['white', 'panel'], ['black', 'panel']];
    const pairs = [
      ...backgrounds.flatMap((layers) => [
        ...['text', 'textSecondary', 'accentText', ...TONES].map((text) => [text, layers]),
        ...['text', 'textSecondary'].map((text) => [text, [...layers, 'control']]),
      ]),
      ...TONES.flatMap((tone) => [tone, 'text'].map((text) => [text, [`${tone}Fill`]])),
      ['accentText', ['accentFill']],
      ['onAccent', ['accent']],
    ];
    const failures = pairs
      .map(([text, layers]) => ({
        text,
        layers,
        ratio: computeContrast(
          colors[text],
          layers.map((name) => colors[name]),
        ),
      }))
      .filter(({ ratio }) => !(ratio >= WCAG_AA_RATIO));
    assert.deepEqual(failures, []);
  });
}
