export function getRoomPath(roomId: string): string {
  return `/room/${roomId}`;
}

export function getLessonPath(lessonId: string): string {
  return `/lesson/${lessonId}`;
}

/** Coaching cards opened over a drill, which return to its question. */
export function getRefresherPath(lessonId: string): string {
  return `${getLessonPath(lessonId)}?from=drill`;
}
