import { useState, type ReactElement, type ReactNode } from 'react';
import { Sheet } from '@/components/onDemand';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { Pill, PillRow } from '@/components/ui/Pill';
import { MAX_GROUP_NAME_LENGTH, type WatchEntry } from '@/core/funds/watchlist';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useWrite } from '@/hooks/common/useWrite';
import { groupFunds, unwatchFund } from '@/stores/funds/watchlist';

interface GroupSheetProps {
  title: string;
  /** One fund, or all the funds of one group. */
  entries: readonly WatchEntry[];
  groups: readonly string[];
  onSaved?: (group: string) => void;
  onClose: () => void;
  children?: ReactNode;
}

/** Puts funds into a group, new or old. For a whole group, that renames it, merges it into another or ends it. */
export function GroupSheet({ title, entries, groups, onSaved, onClose, children }: GroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const [name, setName] = useState(entries[0].group ?? '');
  const save = useWrite(groupFunds, {
    showsError: true,
    onDone: (_, { group }) => onSaved?.(group.trim()),
    onDoneIfMounted: onClose,
  });
  const submit = (): void => save.run({ codes: entries.map(({ code }) => code), group: name });
  return (
    <Sheet title={title} onClose={onClose}>
      <TextField
        inSheet
        label={t('watchlist.group')}
        placeholder={t('watchlist.noGroup')}
        hint={t('watchlist.groupHint')}
        value={name}
        onChangeText={setName}
        onSubmitEditing={submit}
        maxLength={MAX_GROUP_NAME_LENGTH}
      />
      {groups.length > 0 && (
        <PillRow>
          {groups.map((group) => (
            <Pill
              key={group}
              label={group}
              isOn={group === name}
              onPress={() => setName(group === name ? '' : group)}
            />
          ))}
        </PillRow>
      )}
      <SubmitButton error={save.errorText} label={t('common.save')} isBusy={save.isBusy} onPress={submit} />
      {children}
    </Sheet>
  );
}

export function UnwatchButton({ code, onDone }: { code: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation();
  const unwatch = useWrite(unwatchFund, { showsError: true, onDoneIfMounted: onDone });
  return (
    <SubmitButton
      look="danger"
      error={unwatch.errorText}
      label={t('watchlist.remove')}
      isBusy={unwatch.isBusy}
      onPress={() => unwatch.run(code)}
    />
  );
}
