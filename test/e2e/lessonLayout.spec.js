import lessons from '../../data/lessons.json';
import { getButton, launchApp, startPlayback } from './app';
import { PHONES } from './browser';
import { expect, test } from './fixtures';
import { openLesson } from './lessons';

const GROUPS = [...new Set(lessons.map((lesson) => lesson.group))];

/** Returns the text in `card` that is truncated, or that passes the card's top or bottom. */
function listClippedText(card) {
  return card.evaluate((cardElement) => {
    const bounds = cardElement.getBoundingClientRect();
    const isClipped = (element) => {
      const { top, bottom } = element.getBoundingClientRect();
      const isTruncated = element.scrollWidth > element.clientWidth + 1;
      return isTruncated || top < bounds.top - 1 || bottom > bounds.bottom + 1;
    };
    const textElements = [...cardElement.querySelectorAll('[dir]')];
    return textElements.filter(isClipped).map((element) => element.textContent);
  });
}

async function readCards(page, cardCount) {
  for (let cardIndex = 0; cardIndex < cardCount; cardIndex += 1) {
    if (cardIndex > 0) await getButton(page, 'Next card').tap();
    const card = page.getByTestId('lesson-card').nth(cardIndex);
    await expect(page.getByLabel(`Card ${cardIndex + 1} of ${cardCount}`)).toBeInViewport();
    await expect(card).not.toBeEmpty();
    await expect(card).not.toContainText(/[{<]/);
    expect(await listClippedText(card)).toEqual([]);
    await expect(getButton(page, 'Play')).toBeInViewport({ ratio: 1 });
  }
}

for (const phone of [PHONES.large, PHONES.medium]) {
  test.describe(`at ${phone.viewport.width} × ${phone.viewport.height}`, () => {
    test.use({ phone });

    for (const group of GROUPS) {
      test(`the ${group} lessons can be read, played and finished in order`, async ({ page }) => {
        test.slow();
        const groupLessons = lessons.filter((lesson) => lesson.group === group);
        await launchApp(page);
        await openLesson(page, groupLessons[0].id);

        for (const { id, cards, lanes } of groupLessons) {
          await expect(
            page.getByRole('heading', { name: `Lesson ${id}`, exact: true }),
          ).toBeVisible();
          await readCards(page, cards.length);
          await startPlayback(page);
          const diagram = page
            .getByTestId('lesson-content')
            .getByTestId(lanes === 2 ? 'two-lanes' : 'beat-grid');
          await expect(diagram).toBeInViewport({ ratio: 1 });
          await getButton(page, 'Mark done').tap();
          await getButton(page, 'Next lesson').tap();
        }
      });
    }
  });
}

test.describe('at 320 × 568', () => {
  test.use({ phone: PHONES.small });

  test('turning a card scrolls back to the top', async ({ page }) => {
    await launchApp(page);
    await openLesson(page, 3);
    const content = page.getByTestId('lesson-content');
    await content.evaluate((element) => element.scrollTo({ y: 40, animated: false }));
    await expect(content).toHaveJSProperty('scrollTop', 40);

    await getButton(page, 'Next card').tap();

    await expect(content).toHaveJSProperty('scrollTop', 0);
  });
});
