import { createData, listViews, NOW } from '../../../../test/support/builders';
import { createViewOrigin } from '../../cards/views';
import {
  discardStepDraft,
  editStepDraft,
  openStepDraft,
  saveStepDraft,
  setStepStatus,
} from '../steps';

const origin = createViewOrigin('view-1', 'calm-001', NOW);

function saveStep(data, text, source = 'feed') {
  return saveStepDraft(editStepDraft(openStepDraft(data, origin, source), text), NOW);
}

const saved = saveStep(createData(), 'Call Dad');

describe('a step saved before the timer ends', () => {
  test('stores the View and counts the card as seen', () => {
    expect(listViews(saved)).toMatchObject([{ nextStep: 'Call Dad', isCompleted: false }]);
    expect(saved.cardStates).toMatchObject([{ seenCount: 1, lastSeenAt: NOW.isoTime }]);
  });

  test('earns 5 XP and no streak', () => {
    expect(saved.progress).toMatchObject({ xp: 5, currentStreak: 0 });
  });

  test('closes the draft', () => {
    expect(saved.stepDraft).toBeNull();
  });
});

describe('step length', () => {
  const longestStep = `${'a'.repeat(139)}🙂`;

  test('140 code points are saved whole, after trimming', () => {
    expect(listViews(saveStep(createData(), `  ${longestStep}\n`))[0].nextStep).toBe(longestStep);
  });

  test('141 code points stay a draft and are not truncated', () => {
    const data = saveStep(createData(), `${longestStep}a`);

    expect(listViews(data)).toEqual([]);
    expect(data.stepDraft.text).toBe(`${longestStep}a`);
  });

  test('blank text is no step', () => {
    expect(saveStep(createData(), ' \n ')).toEqual(createData());
  });

  test('blank text removes a saved step', () => {
    expect(listViews(saveStep(saved, ''))[0].nextStep).toBeNull();
  });
});

describe('step XP', () => {
  test('is not awarded for an edit', () => {
    expect(saveStep(saved, 'Call Mom').progress.xp).toBe(5);
  });

  test('is not awarded again after the step is removed', () => {
    expect(saveStep(saveStep(saved, ''), 'Call Mom').progress.xp).toBe(5);
  });

  test('is awarded in Card Detail too', () => {
    expect(saveStep(createData(), 'Call Dad', 'detail').progress.xp).toBe(5);
  });

  test('is not awarded for marking a step done', () => {
    expect(setStepStatus(saved, origin, 'done').progress.xp).toBe(5);
  });
});

describe('a draft', () => {
  const opened = openStepDraft(saved, origin, 'detail');

  test('starts with the saved step', () => {
    expect(opened.stepDraft.text).toBe('Call Dad');
  });

  test('is not replaced by the draft of another View', () => {
    expect(openStepDraft(opened, { ...origin, id: 'view-2' }, 'feed')).toBe(opened);
  });

  test('leaves the saved step when it is discarded', () => {
    expect(discardStepDraft(editStepDraft(opened, 'Call Mom'))).toEqual(saved);
  });
});

test.each([
  ['done', 'done'],
  ['dismissed', 'open'],
])('editing a step that is %s leaves it %s', (stepStatus, expected) => {
  const data = saveStep(setStepStatus(saved, origin, stepStatus), 'Call Mom');

  expect(listViews(data)[0].stepStatus).toBe(expected);
});
