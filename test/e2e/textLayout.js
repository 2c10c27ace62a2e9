export function setFontScale(page, fontScale) {
  return page.evaluate((scale) => window.preview.setFontScale(scale), fontScale);
}

/** Returns a description of each text on `page` that is truncated, broken inside a word or partly off screen. */
export function listTextLayoutFaults(page) {
  return page.evaluate(() => {
    const listWordRects = (textNode) =>
      [...textNode.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].map(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        return [...range.getClientRects()];
      });
    const isOnTop = (element, { left, top, height }) => {
      const hitElement = document.elementFromPoint(Math.max(1, left + 1), top + height / 2);
      return hitElement === element;
    };
    const findFault = (element) => {
      const wordRects = [...element.childNodes]
        .filter((node) => node instanceof Text)
        .flatMap(listWordRects);
      if (wordRects.length === 0) return null;
      if (element.scrollWidth > element.clientWidth + 1) return 'truncated';
      if (wordRects.some((rects) => new Set(rects.map((rect) => rect.top)).size > 1))
        return 'broken inside a word';
      const isCutOff = (rect) =>
        (rect.left < 0 || rect.right > innerWidth) && isOnTop(element, rect);
      return wordRects.flat().some(isCutOff) ? 'partly off screen' : null;
    };
    const faults = [...document.querySelectorAll('[dir]')]
      .filter((element) => element.checkVisibility({ visibilityProperty: true }))
      .map((element) => [element.textContent, findFault(element)])
      .filter(([, fault]) => fault !== null);
    return [...new Set(faults.map(([text, fault]) => `"${text.slice(0, 60)}" is ${fault}`))];
  });
}
