// Each function returns a step: a function of the driver from createDriver.

export const openTab = (routeName) => (driver) => driver.openTab(routeName);
export const openField = (key) => (driver) => driver.openField(key);
export const tapButton = (key, values) => (driver) => driver.tapButton(key, values);
export const tapMatch = (key, values, role) => (driver) =>
  driver.tapMatch(driver.t(key, values), role);
export const typeText = (text) => (driver) => driver.typeText(text);
export const playFor = (seconds) => (driver) => driver.playFor(seconds);

export const callDevice =
  (methodName) =>
  ({ page }) =>
    page.evaluate((name) => window.preview.device[name](), methodName);

/** A step itself, which a capture repeats after the text size changes. */
export const scrollToEnd = ({ page }) =>
  page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto') element.scrollTop = element.scrollHeight;
    }
  });

export const scrollToMatch =
  (key) =>
  ({ page, t }) =>
    page.getByRole('button', { name: t(key) }).scrollIntoViewIfNeeded();
