import {FIXED_COLORS, THEMES} from '../../src/utils/themes';

function getLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(color.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(colors) {
  const [darker, lighter] = colors.map(getLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function listTextPairs(palette) {
  const {page, surface, surfaceMuted, accentSoft, gradient} = palette;
  const backgrounds = [page, surface, surfaceMuted, accentSoft, ...gradient];
  const tones = ['text', 'textMuted', 'accent', 'danger', 'success', 'warning'];
  return [
    ...tones.flatMap(tone => backgrounds.map(color => [palette[tone], color])),
    ...palette.chart.map(color => [palette.onChart, color]),
    [palette.onAccent, palette.accent],
    [palette.onDanger, palette.danger],
    [palette.text, palette.highlight],
  ];
}

test.each(Object.entries(THEMES))(
  '%s keeps text at 4.5:1',
  (_themeId, {palette, stage}) => {
    const pairs = [
      ...listTextPairs(palette),
      ...listTextPairs(stage),
      [stage.accent, FIXED_COLORS.header],
    ];

    expect(pairs.filter(pair => getContrast(pair) < 4.5)).toEqual([]);
  },
);
