import { createSampleData } from '../../../../dev/sampleData';
import { createData, createManualRecords, getWeight } from '../../../../test/support/builders';
import { THEME_IDS } from '../../../data/themes';
import {
  adjustThemeWeight,
  listEnabledThemeIds,
  resetLearning,
  setManualThemes,
} from '../themePrefs';

const calmOnly = createData(createManualRecords('calm'));

test('the last theme cannot be switched off', () => {
  expect(setManualThemes(calmOnly, [])).toBe(calmOnly);
});

test('switching themes keeps their weights', () => {
  const data = setManualThemes(adjustThemeWeight(calmOnly, 'calm', 2), ['focus']);

  expect(listEnabledThemeIds(data)).toEqual(['focus']);
  expect(getWeight(data, 'calm')).toBe(1.1);
});

describe('after a content update', () => {
  test('every theme is enabled when all enabled themes were retired', () => {
    const { settings, themePrefs } = createManualRecords();
    const retired = { themeId: 'retired', manualEnabled: true, learnedWeight: 1 };

    const data = createData({ settings, themePrefs: [...themePrefs, retired] });

    expect(listEnabledThemeIds(data)).toEqual(THEME_IDS);
  });

  const withoutFocus = {
    ...calmOnly,
    themePrefs: calmOnly.themePrefs.filter((pref) => pref.themeId !== 'focus'),
  };

  test('a new theme stays off in manual mode', () => {
    expect(listEnabledThemeIds(withoutFocus)).toEqual(['calm']);
  });

  test('a new theme learns from a weight of 1', () => {
    expect(getWeight(adjustThemeWeight(withoutFocus, 'focus', 3), 'focus')).toBe(1.15);
  });
});

describe('resetLearning', () => {
  const initial = createSampleData();

  test('returns every weight to 1', () => {
    const weights = resetLearning(initial).themePrefs.map((pref) => pref.learnedWeight);

    expect(weights).toEqual(THEME_IDS.map(() => 1));
  });

  test('keeps ratings and favorites', () => {
    const listChoices = (data) =>
      data.cardStates.map((state) => [state.lastRating, state.favorite]);

    expect(listChoices(resetLearning(initial))).toEqual(listChoices(initial));
  });
});
