import type { ReactElement } from 'react';
import { coursePath, type Lesson } from '@/core/learning/course';
import { isHttpsUrl, lessonErrors, type LessonFields } from '@/core/learning/edits';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Text } from '../../ui/Text';
import { LessonBody } from '../courses/LessonContent';
import { EditorScreen } from './EditorScreen';
import { EntryField } from './EntryField';

const BLANK = { title: '', bodyMd: '', free: false, isPublished: false };

export function LessonEditor({ courseId, stored }: { courseId: string; stored: Lesson | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorScreen<LessonFields & { videoUrl: string }, LessonFields>
      title={t(stored ? 'editor.lessons.edit' : 'editor.lessons.add')}
      parent={`/moderation/courses/${courseId}`}
      config={{
        folder: `${coursePath(courseId)}/lessons`,
        stored,
        initial: { ...(stored ?? BLANK), videoUrl: stored?.videoUrl ?? '' },
        fieldsOf: (entry) => ({ ...entry, videoUrl: entry.videoUrl.trim() || null }),
        errorsOf: lessonErrors,
        editOf: (save) => ({ action: 'saveLesson', courseId, ...save }),
      }}
      deletion={stored && { action: 'deleteLesson', courseId, id: stored.id }}
      preview={({ fields: { title, bodyMd, videoUrl } }) => (
        <>
          <Text kind="feature">{title}</Text>
          <LessonBody lesson={{ bodyMd, videoUrl: isHttpsUrl(videoUrl ?? '') ? videoUrl : null }} />
        </>
      )}
    >
      {(form) => (
        <>
          <EntryField form={form} name="title" />
          <EntryField form={form} name="bodyMd" hint={t('editor.hint.bodyMd')} />
          <EntryField form={form} name="videoUrl" />
          <CheckRow
            label={t('editor.field.free')}
            isChecked={form.entry.free}
            onChange={(free) => form.change({ free })}
          />
        </>
      )}
    </EditorScreen>
  );
}
