export async function openLessonList(page) {
  await page.getByRole('button', { name: /^Lessons,/ }).tap();
}

export function getLessonRow(page, lessonId) {
  return page.getByRole('button', { name: `Lesson ${lessonId},` });
}

/** Opens a lesson from Home, through the list. */
export async function openLesson(page, lessonId) {
  await openLessonList(page);
  await getLessonRow(page, lessonId).tap();
}
