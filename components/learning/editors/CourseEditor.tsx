import type { ReactElement } from 'react';
import type { Course } from '@/core/learning/course';
import { courseErrors, type CourseFields } from '@/core/learning/edits';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Text } from '../../ui/Text';
import { CourseCard } from '../courses/CourseCard';
import { EditorScreen } from './EditorScreen';
import { EntryField } from './EntryField';
import { ProfileField } from './ProfileField';

const BLANK = { title: '', teacher: '', summary: '', isPaid: false, isPublished: false };
const PRICES = ['free', 'paid'] as const;

export function CourseEditor({ stored }: { stored: Course<number> | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen<CourseFields & { productId: string }, CourseFields>
      title={t(stored ? 'editor.courses.edit' : 'editor.courses.add')}
      parent="/moderation/courses"
      config={{
        folder: 'courses',
        stored,
        initial: { ...(stored ?? BLANK), productId: stored?.productId ?? '' },
        fieldsOf: (entry) => ({ ...entry, productId: entry.productId.trim() || null }),
        errorsOf: courseErrors,
        editOf: (save) => ({ action: 'saveCourse', ...save }),
      }}
      deletion={stored && { action: 'deleteCourse', id: stored.id }}
      nextOf={stored ? undefined : (id) => `/moderation/courses/${id}`}
      preview={({ id, fields }) => (
        <CourseCard
          isWide
          course={{ id, lessons: [], createdAt: 0, revision: 0, ...stored, ...fields }}
          purchase={null}
        >
          <Text>{fields.summary}</Text>
        </CourseCard>
      )}
    >
      {(form) => (
        <>
          <EntryField form={form} name="title" />
          <EntryField form={form} name="teacher" />
          <ProfileField profilePath={form.entry.profilePath} onChange={(profilePath) => form.change({ profilePath })} />
          <EntryField form={form} name="summary" />
          <ChoiceField
            label={t('editor.field.price')}
            options={PRICES}
            labelOf={(price) => t(`courses.${price}`)}
            value={form.entry.isPaid ? 'paid' : 'free'}
            onChange={(price) => form.change({ isPaid: price === 'paid' })}
          />
          {form.entry.isPaid && <EntryField form={form} name="productId" hint={t('editor.hint.productId')} />}
        </>
      )}
    </EditorScreen>
  );
}
