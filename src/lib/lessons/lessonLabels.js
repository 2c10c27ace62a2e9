export function formatLessonTitle(t, lesson) {
  return t(`lessonCards.${lesson.id}.title`);
}

export function formatLessonGroup(t, group) {
  return t(`lessons.groups.${group}`);
}
