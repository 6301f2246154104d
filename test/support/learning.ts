export const SESSION_FIELDS = {
  kind: 'session',
  title: 'Bond funds in a falling market',
  guest: 'He Jing',
  summary: 'What duration does to a bond fund.',
  startAt: Date.UTC(2031, 2, 4, 12),
  streamUrl: 'https://video.example.com/live.m3u8',
  replayUrl: null,
  isPublished: true,
};

export const COURSE_FIELDS = {
  title: 'Reading a fund',
  teacher: 'Zhou Heng',
  summary: 'What the figures mean.',
  isPaid: true,
  productId: 'course.one',
  isPublished: true,
};

export const LESSON_FIELDS = {
  title: 'Drawdown',
  bodyMd: 'The paid text.',
  videoUrl: 'https://video.example.com/paid.mp4',
  free: false,
  isPublished: true,
};

export const commentOf = (userId, at, fields) => ({
  id: 'c1',
  sessionId: 's1',
  userId,
  authorName: userId,
  authorRole: 'investor',
  text: 'A question',
  at,
  status: 'visible',
  hiddenReason: null,
  ...fields,
});
