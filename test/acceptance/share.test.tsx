import { screen, within } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';

import { pressButton, pressControl } from '../support/actions';
import {
  getButton,
  getCardText,
  getHeading,
  getRowName,
  listAnnouncements,
} from '../support/queries';
import { getServices, launchApp, relaunchApp } from '../support/renderApp';
import { STEP_VIEW } from '../support/scenarios';

// The library's longest card is shorter than the limit of 280 characters.
jest.mock('../../src/data/cards/calm.json', () => {
  const [first, second, ...others] = jest.requireActual('../../src/data/cards/calm.json');
  return [
    { ...first, text: `${'Slowly, '.repeat(34)}finally.` },
    { ...second, text: 'One 🙂 two three four' },
    ...others,
  ];
});

const LONGEST_CARD_ID = 'calm-001';
const EMOJI_CARD_ID = 'calm-002';

/** Opens the composer from the Card Detail of a card with a rating and a step. */
async function openComposer(cardId: string) {
  const services = await launchApp({ views: [{ ...STEP_VIEW, cardId, rating: 3 }] });
  await pressButton('History', getRowName(cardId), 'Share');
  return services;
}

/** The texts inside the view that was passed to `captureImage`, without icon glyphs. */
function listCapturedTexts() {
  const [capturedView] = getServices().sharing.capturedViews;
  const image = screen.UNSAFE_root.find((element) => element.instance === capturedView);
  return within(image).getAllByText(/\w/, { includeHiddenElements: true });
}

describe('an image', () => {
  test.each(['Night', 'Dawn', 'Aurora', 'Paper'])(
    'in the %s style holds all 280 characters and nothing personal',
    async (styleName) => {
      const { sharing } = await openComposer(LONGEST_CARD_ID);

      await pressControl('radio', styleName);
      await pressButton('Share image');

      const texts = listCapturedTexts();
      expect(getCardText(LONGEST_CARD_ID)).toHaveLength(280);
      expect(texts.map((text) => text.props.children)).toEqual([
        'Calm',
        getCardText(LONGEST_CARD_ID),
        'Stillstep',
      ]);
      expect(texts.filter((text) => text.props.numberOfLines)).toEqual([]);
      expect(sharing.sharedImageUris).toHaveLength(1);
    },
  );

  test('is captured from a view laid out at 1080 by 1350 pixels', async () => {
    const { sharing } = await openComposer(EMOJI_CARD_ID);

    await pressButton('Share image');

    const { width, height } = StyleSheet.flatten(sharing.capturedViews[0].props.style);
    expect([width, height].map(PixelRatio.getPixelSizeForLayoutSize)).toEqual([1080, 1350]);
  });

  test('is deleted before the next share', async () => {
    const { sharing } = await openComposer(EMOJI_CARD_ID);

    await pressButton('Share image', 'Share image');

    expect(sharing.temporaryUris).toEqual([sharing.sharedImageUris[1]]);
  });

  test('is deleted at the next launch', async () => {
    const { sharing } = await openComposer(EMOJI_CARD_ID);
    await pressButton('Share image');

    await relaunchApp();

    expect(sharing.temporaryUris).toEqual([]);
  });

  test('that cannot be rendered falls back to text', async () => {
    const { sharing } = await openComposer(EMOJI_CARD_ID);
    sharing.setFailure('captureImage', true);

    await pressButton('Share image');
    expect(getHeading("Couldn't create image")).toBeOnTheScreen();

    await pressButton('Share as text', 'Share text');
    expect(sharing.sharedTexts).toEqual([getCardText(EMOJI_CARD_ID)]);
  });
});

describe('text', () => {
  async function openTextComposer() {
    const services = await openComposer(EMOJI_CARD_ID);
    await pressControl('radio', 'Text');
    return services;
  }

  test('is the whole card by default, with nothing added', async () => {
    const { sharing } = await openTextComposer();

    await pressButton('Share text');

    expect(sharing.sharedTexts).toEqual(['One 🙂 two three four']);
  });

  test('keeps an emoji at the edge of the selection whole', async () => {
    const { sharing } = await openTextComposer();

    await pressButton('three', '🙂', 'Share text');

    expect(sharing.sharedTexts).toEqual(['🙂 two three']);
  });

  test('shows no message, since a cancel cannot be told from a share', async () => {
    await openTextComposer();
    jest.clearAllMocks();

    await pressButton('Share text');

    expect(listAnnouncements()).toEqual([]);
    expect(getButton('Share text')).not.toBeBusy();
  });
});
