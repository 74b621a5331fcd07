import type { Page } from '@playwright/test';

/** Describes each visible text or control that is cropped sideways, broken, too small or covered. */
export function findLayoutFaults(page: Page) {
  return page.evaluate(() => {
    const MINIMUM_TARGET_HEIGHT = 43.5;
    const faults: string[] = [];

    function isShown(element: Element) {
      return element.checkVisibility() && !element.closest('[aria-hidden="true"], [role="alert"]');
    }

    function findScroller(element: Element, axis: 'overflowX' | 'overflowY') {
      for (let parent = element.parentElement; parent; parent = parent.parentElement) {
        if (['auto', 'scroll'].includes(getComputedStyle(parent)[axis])) return parent;
      }
      return null;
    }

    function checkBounds(name: string, element: Element, box: DOMRect) {
      const isOutsideX = box.left < -1 || box.right > innerWidth + 1;
      const isOutsideY = box.top < -1 || box.bottom > innerHeight + 1;
      if (isOutsideX && !findScroller(element, 'overflowX')) faults.push(`Cropped: ${name}`);
      if (isOutsideY && !findScroller(element, 'overflowY')) faults.push(`Unreachable: ${name}`);
    }

    const walker = document.createTreeWalker(
      document.getElementById('root')!,
      NodeFilter.SHOW_TEXT,
    );
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!isShown(node.parentElement!) || node.parentElement!.tagName === 'TEXTAREA') continue;
      for (const word of node.textContent!.matchAll(/[\p{L}\d]+/gu)) {
        const range = new Range();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        const lineCount = new Set([...range.getClientRects()].map((box) => box.top)).size;
        if (lineCount > 1) faults.push(`Broken across lines: ${word[0]}`);
        checkBounds(word[0], node.parentElement!, range.getBoundingClientRect());
      }
    }

    const selector = ['button', 'radio', 'checkbox', 'switch'].map((role) => `[role="${role}"]`);
    for (const control of document.querySelectorAll(`#root :is(${selector.join()})`)) {
      if (!isShown(control) || control.ariaDisabled === 'true') continue;
      control.scrollIntoView({ block: 'center', inline: 'center' });
      const name = control.ariaLabel ?? '';
      const box = control.getBoundingClientRect();
      checkBounds(name, control, box);
      if (box.height < MINIMUM_TARGET_HEIGHT) faults.push(`Too small: ${name}`);
      const topElement = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
      const isUnderToast = topElement?.closest('[role="alert"]');
      if (!control.contains(topElement) && !isUnderToast) faults.push(`Covered: ${name}`);
    }
    return faults;
  });
}
