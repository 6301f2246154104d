import type { ReactElement } from 'react';
import { DAY_MS, plusMonths } from '@/core/common/dates';
import { isHttpsUrl, sessionErrors, type SessionFields } from '@/core/learning/edits';
import { SESSION_KINDS, stateOnSaving, type LiveSession } from '@/core/learning/session';
import { clockEntryOf, sessionFieldsOf, type SessionEntry } from '@/core/learning/sessionEntry';
import type { ContentForm } from '@/hooks/learning/useContentEditor';
import { useNow } from '@/hooks/common/useNow';
import { useTranslation } from '@/hooks/common/useTranslation';
import { zoneText } from '@/locales/text/sessionTimes';
import { ChoiceField } from '@/components/ui/forms/Choice';
import { DateField } from '@/components/ui/forms/DateField';
import { TextField } from '@/components/ui/forms/Input';
import { Notice } from '../../ui/Notice';
import { SessionAbout } from '../live/SessionAbout';
import { Player } from '../media';
import { EditorScreen } from './EditorScreen';
import { EntryField } from './EntryField';
import { ProfileField } from './ProfileField';

type Form = ContentForm<SessionEntry, SessionFields>;

const BLANK = { kind: 'session', title: '', guest: '', summary: '', streamUrl: '', isPublished: false } as const;
const DEFAULT_TIME = '20:00';
const MAX_MONTHS_AHEAD = 24;

function Preview({ session }: { session: LiveSession<number> }): ReactElement {
  const { t } = useTranslation();
  // A stream can be tried here before its session starts.
  const url = (session.state === 'ended' ? session.replayUrl : session.streamUrl) ?? '';
  if (Number.isNaN(session.startAt)) return <Notice tone="warning" text={t('editor.error.notATime')} />;
  return (
    <>
      {isHttpsUrl(url) && <Player url={url} />}
      <SessionAbout session={session} />
    </>
  );
}

export function SessionEditor({ stored }: { stored: LiveSession<number> | null }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNow();
  const tomorrow = clockEntryOf(nowMs + DAY_MS).date;
  const start = stored ? clockEntryOf(stored.startAt) : { date: tomorrow, time: DEFAULT_TIME };
  return (
    <EditorScreen
      title={t(stored ? 'editor.sessions.edit' : 'editor.sessions.add')}
      parent="/moderation/sessions"
      config={{
        folder: 'liveSessions',
        stored,
        initial: { ...(stored ?? BLANK), ...start, replayUrl: stored?.replayUrl ?? '' },
        fieldsOf: sessionFieldsOf,
        errorsOf: sessionErrors,
        editOf: (save) => ({ action: 'saveSession', ...save }),
      }}
      deletion={stored && { action: 'deleteSession', id: stored.id }}
      preview={({ id, fields }: Form) => (
        <Preview session={{ ...fields, id, revision: 0, state: stateOnSaving(fields, stored, nowMs) }} />
      )}
    >
      {(form: Form) => (
        <>
          <ChoiceField
            label={t('editor.field.kind')}
            options={SESSION_KINDS}
            labelOf={(kind) => t(`editor.kind.${kind}`)}
            value={form.entry.kind}
            onChange={(kind) => form.change({ kind })}
          />
          <EntryField form={form} name="title" />
          <EntryField form={form} name="guest" />
          <ProfileField profilePath={form.entry.profilePath} onChange={(profilePath) => form.change({ profilePath })} />
          <EntryField form={form} name="summary" />
          <DateField
            label={t('editor.field.date')}
            value={form.entry.date}
            latest={plusMonths(tomorrow, MAX_MONTHS_AHEAD)}
            onChange={(date) => form.change({ date })}
          />
          <TextField
            label={t('editor.field.time')}
            hint={t('editor.hint.time', { zone: zoneText(form.fields.startAt || nowMs) })}
            keyboardType="numbers-and-punctuation"
            value={form.entry.time}
            error={form.errorOf('startAt')}
            onChangeText={(time) => form.change({ time })}
          />
          <EntryField form={form} name="streamUrl" hint={t('editor.hint.streamUrl')} />
          <EntryField form={form} name="replayUrl" hint={t('editor.hint.replayUrl')} />
        </>
      )}
    </EditorScreen>
  );
}
