import fc from 'fast-check';
import { CONTROL_ROLES } from './app';

const TYPED_TEXTS = [
  'Misra 7',
  ' ',
  'தகதிமி',
  '5 | tam , , | (2)',
  '@3 thakita',
  '<b>{{name}}',
  'x'.repeat(41),
];

/** Returns the `{ label, role, x, y }` of each enabled control that a finger can reach. */
export function listReachableControls(page) {
  return page.evaluate(async (roles) => {
    await new Promise(requestAnimationFrame);
    const selector = [...roles.map((role) => `[role=${role}]`), 'input', 'textarea'].join();
    return [...document.querySelectorAll(selector)].flatMap((control) => {
      const { left, top, width, height } = control.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      const isReachable =
        control.ariaDisabled !== 'true' && control.contains(document.elementFromPoint(x, y));
      return isReachable
        ? [{ label: control.ariaLabel, role: control.role ?? 'textbox', x, y }]
        : [];
    });
  }, CONTROL_ROLES);
}

const ACTION_PERFORMERS = {
  async tap(page, { role, x, y }, { text }) {
    await page.mouse.click(x, y);
    if (role !== 'textbox') return;
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.insertText(text);
  },
  doubleTap: (page, { x, y }) => page.mouse.dblclick(x, y),
  async swipe(page, { x, y }, { distance }) {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y, { steps: 3 });
    await page.mouse.up();
  },
  async scroll(page, { x, y }, { distance }) {
    await page.mouse.move(x, y);
    await page.mouse.wheel(0, 4 * distance);
  },
  back: (page) => page.keyboard.press('Escape'),
  interrupt: (page) => page.evaluate(() => window.preview.device.interrupt()),
};

const ACTION_WEIGHTS = { tap: 80, doubleTap: 4, swipe: 5, scroll: 4, back: 6, interrupt: 1 };

export function createRandomActions({ actionCount, seed }) {
  const weightedTypes = Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({
    arbitrary: fc.constant(type),
    weight,
  }));
  const action = fc.record({
    type: fc.oneof(...weightedTypes),
    controlIndex: fc.nat(),
    distance: fc.integer({ min: -120, max: 120 }),
    text: fc.constantFrom(...TYPED_TEXTS),
  });
  return fc.sample(action, { numRuns: actionCount, seed, unbiased: true });
}

/** Performs `action` on one of the reachable `controls`, and returns that control. */
export async function performAction(page, action, controls) {
  const control = controls[action.controlIndex % controls.length];
  await ACTION_PERFORMERS[action.type](page, control, action);
  return control;
}
