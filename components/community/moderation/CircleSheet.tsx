import { useState, type ReactElement } from 'react';
import { MAX_CIRCLE_ABOUT_LENGTH, MAX_CIRCLE_NAME_LENGTH, fundCodeOfCircle, type Topic } from '@/core/community/circle';
import { Sheet } from '@/components/onDemand';
import { CheckRow } from '@/components/ui/forms/CheckRow';
import { TextField } from '@/components/ui/forms/Input';
import { SubmitButton } from '@/components/ui/forms/SubmitButton';
import { useTranslation } from '@/hooks/common/useTranslation';
import { useModerationCommand } from './useModerationCommand';

export function CircleSheet({ circle, onClose }: { circle: Topic; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [{ id, name, about, isClosed }, setTopic] = useState(circle);
  const [seen] = useState(circle.name ? { seenCircle: circle } : {});
  const change = (typed: Partial<Topic>): void => setTopic((before) => ({ ...before, ...typed }));
  const { run, isBusy, errorText } = useModerationCommand(onClose);
  return (
    <Sheet title={t(circle.name ? 'staff.circles.edit' : 'staff.circles.add')} onClose={onClose}>
      {fundCodeOfCircle(id) === null && (
        <TextField
          inSheet
          label={t('staff.circles.name')}
          value={name}
          onChangeText={(typed) => change({ name: typed })}
          maxLength={MAX_CIRCLE_NAME_LENGTH}
        />
      )}
      <TextField
        inSheet
        label={t('staff.circles.about')}
        value={about}
        onChangeText={(typed) => change({ about: typed })}
        maxLength={MAX_CIRCLE_ABOUT_LENGTH}
      />
      <CheckRow label={t('staff.circles.close')} isChecked={isClosed} onChange={(isOn) => change({ isClosed: isOn })} />
      <SubmitButton
        label={t('common.save')}
        error={errorText}
        isDisabled={name.trim() === ''}
        isBusy={isBusy}
        onPress={() => run({ action: 'saveCircle', circle: { id, name, about, isClosed }, ...seen })}
      />
    </Sheet>
  );
}
