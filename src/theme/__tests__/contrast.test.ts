import { THEME_IDS, type ThemeId } from '../../data/themes';
import { ACCENTS } from '../../storage/records';
import { createPalette, getThemeColor, getThemeGlow, getThemeTint, type Palette } from '../colors';
import { SHARE_BACKGROUNDS } from '../shareBackgrounds';
import { compositeColor, getContrastRatio } from './colorMath';

const MINIMUM_RATIO = 4.5;
const SCHEMES = ['light', 'dark'] as const;

/** The opacity of `HorizonGlow` at the crest of the horizon, and at text above "Next card". */
const GLOW_OPACITY = { crest: 0.32, aboveButton: 0.19 };
/** The share of the theme's glow in the color at the center of `Planet`. */
const PLANET_CENTER_OPACITY = { light: 0.41, dark: 0.13 };

function listLowContrastPairs(textColors: readonly string[], backgrounds: readonly string[]) {
  return textColors
    .flatMap((textColor) =>
      backgrounds.map((background) => ({
        textColor,
        background,
        ratio: getContrastRatio(textColor, background),
      })),
    )
    .filter(({ ratio }) => ratio < MINIMUM_RATIO);
}

function listSurfaces(palette: Palette, backgrounds: readonly string[] = palette.backdrop) {
  return backgrounds.map((background) => compositeColor(palette.surface, background));
}

/** The glow ends at the horizon, about 80% down, where the backdrop is between its last stops. */
function listGlows(palette: Palette, themeIds: readonly ThemeId[], opacity: number) {
  const [, upperSky, lowerSky, bottom] = palette.backdrop;
  const skies = [upperSky, lowerSky, compositeColor(bottom, lowerSky, 1 / 3)];
  return themeIds.flatMap((themeId) =>
    skies.map((sky) => compositeColor(getThemeGlow(themeId), sky, opacity)),
  );
}

function listCardPanels(palette: Palette, themeId: ThemeId) {
  return listSurfaces(palette).map((surface) => compositeColor(getThemeTint(themeId), surface));
}

test.each([
  ['#000000', '#FFFFFF', 21],
  ['#767676', '#FFFFFF', 4.54],
  ['rgba(0, 0, 0, 0.5)', '#FFFFFF', 3.95],
])('the ratio of %s on %s is the WCAG value %d', (textColor, background, expectedRatio) => {
  expect(getContrastRatio(textColor, background)).toBeCloseTo(expectedRatio);
});

describe.each(SCHEMES.flatMap((scheme) => ACCENTS.map((accent) => [scheme, accent] as const)))(
  'the %s scheme with the %s accent has a contrast of 4.5',
  (scheme, accentName) => {
    const palette = createPalette(scheme, accentName);
    const { text, secondaryText, accent, destructive, onAccent, backdrop, ground, sheet } = palette;

    test('on the backdrop, the ground, a sheet, and a surface on each of them', () => {
      const backgrounds = [...backdrop, ...ground, sheet];

      expect(
        listLowContrastPairs(
          [text, secondaryText, accent, destructive],
          [...backgrounds, ...listSurfaces(palette, backgrounds)],
        ),
      ).toEqual([]);
    });

    test('on a filled button', () => {
      expect(listLowContrastPairs([onAccent], [accent, destructive])).toEqual([]);
    });

    test('on a chip inside a surface', () => {
      const chips = listSurfaces(palette, listSurfaces(palette));

      expect(listLowContrastPairs([text, secondaryText], chips)).toEqual([]);
    });

    test('on a Feed note in the glow of each theme', () => {
      const notes = listSurfaces(palette, listGlows(palette, THEME_IDS, GLOW_OPACITY.aboveButton));

      expect(listLowContrastPairs([text, secondaryText, accent], notes)).toEqual([]);
    });
  },
);

describe.each(SCHEMES)('each theme in the %s scheme has a contrast of 4.5', (scheme) => {
  const palette = createPalette(scheme, 'violet');
  const { text, secondaryText } = palette;

  test.each(THEME_IDS)('for the label of %s wherever a card is shown', (themeId) => {
    const backgrounds = [
      ...palette.backdrop,
      ...listSurfaces(palette),
      ...listCardPanels(palette, themeId),
      ...listGlows(palette, [themeId], GLOW_OPACITY.aboveButton),
    ];

    expect(listLowContrastPairs([getThemeColor(themeId, scheme)], backgrounds)).toEqual([]);
  });

  test('for text and buttons on its card panel', () => {
    const panels = THEME_IDS.flatMap((themeId) => listCardPanels(palette, themeId));
    const backgrounds = [...panels, ...listSurfaces(palette, panels)];

    expect(listLowContrastPairs([text, secondaryText], backgrounds)).toEqual([]);
  });

  test('for text at the crest of its horizon', () => {
    const glows = listGlows(palette, THEME_IDS, GLOW_OPACITY.crest);

    expect(listLowContrastPairs([text, secondaryText], glows)).toEqual([]);
  });

  test('for the timer on its planet', () => {
    const centers = THEME_IDS.map((themeId) =>
      compositeColor(getThemeGlow(themeId), palette.planet[0], PLANET_CENTER_OPACITY[scheme]),
    );

    expect(listLowContrastPairs([text], centers)).toEqual([]);
  });
});

describe.each(SHARE_BACKGROUNDS)('the $name share image has a contrast of 4.5', ({ palette }) => {
  test('for the card text, down to the horizon', () => {
    const backgrounds = [...palette.backdrop, ...listGlows(palette, THEME_IDS, GLOW_OPACITY.crest)];

    expect(listLowContrastPairs([palette.text], backgrounds)).toEqual([]);
  });

  test('for each theme label, which lies above the last stop of the backdrop', () => {
    const labelColors = THEME_IDS.map((themeId) => getThemeColor(themeId, palette.scheme));

    expect(listLowContrastPairs(labelColors, palette.backdrop.slice(0, -1))).toEqual([]);
  });

  test('for the app name on the ground', () => {
    expect(listLowContrastPairs([palette.secondaryText], palette.ground)).toEqual([]);
  });
});
