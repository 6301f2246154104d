import type { ReactElement, ReactNode } from 'react';
import { doneCountOf } from '@/core/learning/course';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useDoneIds, type MyCourse } from '@/hooks/learning/useCourses';
import { Tag } from '../../ui/Tag';
import { MediaCard } from '../MediaCard';
import { ProgressBar } from '../ProgressBar';
import { PurchaseTag } from '../purchases/PurchaseTag';

interface CourseCardProps extends MyCourse {
  isWide?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

const LOOKS = { paid: { icon: 'award', tone: 'paid' }, free: { icon: 'book-open', tone: 'accent' } } as const;

export function CourseCard({ course, purchase, isWide, onPress, children }: CourseCardProps): ReactElement {
  const { t } = useTranslation();
  const [done, count] = [doneCountOf(course, useDoneIds()), course.lessons.length];
  const price = course.isPaid ? 'paid' : 'free';
  const tags = (
    <>
      <Tag tone={LOOKS[price].tone} label={t(`courses.${price}`)} />
      {purchase && <PurchaseTag state={purchase} />}
      {!course.isPublished && !purchase && <Tag icon="eye-off" label={t('editor.draft')} />}
    </>
  );
  return (
    <MediaCard
      cover={{ ...LOOKS[price], isWide }}
      tags={tags}
      title={course.title}
      details={[`${course.teacher} · ${t('courses.lessonCount', { count })}`]}
      onPress={onPress}
    >
      {children}
      {done > 0 && <ProgressBar share={done / count} label={t('courses.progress', { done, total: count })} />}
    </MediaCard>
  );
}
