import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { Lesson } from '@/core/learning/course';
import type { CourseFields } from '@/core/learning/edits';
import { ROOT } from '../common/folders';
import { SAMPLE_VIDEO_URL } from './sampleVideo';

/** In the catalogue's order. Each has a folder of lessons. */
export const SAMPLE_COURSES: Record<string, Omit<CourseFields, 'isPaid' | 'isPublished'>> = {
  'reading-a-fund': {
    title: 'How to read a fund',
    teacher: 'Zhou Heng',
    summary:
      'Three figures mislead new investors more than any others: the NAV, the drawdown and the fee. Learn what each means in yuan.',
    productId: null,
  },
  'building-a-mix': {
    title: 'Build a mix you can hold',
    teacher: 'Zhou Heng',
    summary:
      'Set your split between shares and bonds, weed out funds that repeat each other, and keep it all on course with one rule.',
    productId: 'course.building_a_mix',
  },
  'regular-investing': {
    title: '把定投算明白',
    teacher: '沈知秋',
    summary: '定投能做什么、不能做什么？用三个算得清的例子，讲透成本、收益率和退出计划。',
    productId: 'course.regular_investing',
  },
};

/** A file's first line is its title. The first lesson is free, and the second has the video. */
export function sampleLessonsOf(courseId: string): Lesson[] {
  const folder = path.join(ROOT, 'dev', 'learning', 'lessons', courseId);
  return readdirSync(folder).map((name, place) => {
    const [heading, ...lines] = readFileSync(path.join(folder, name), 'utf8').split('\n');
    return {
      id: path.basename(name, '.md'),
      courseId,
      title: heading.replace('# ', '').trim(),
      bodyMd: lines.join('\n').trim(),
      videoUrl: place === 1 ? SAMPLE_VIDEO_URL : null,
      free: place === 0,
      isPublished: true,
      place,
      revision: 1,
    };
  });
}
