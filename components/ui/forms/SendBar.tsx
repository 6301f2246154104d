import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { space } from '@/constants/scales';
import { IconButton } from '../IconButton';
import { Input } from './Input';
import { SubmitError, type SubmitErrorProps } from './SubmitButton';

interface SendBarProps extends SubmitErrorProps {
  label: string;
  sendLabel: string;
  text: string;
  isSending: boolean;
  /** The input takes the focus whenever this gets a new value. */
  focusKey?: string;
  onChange: (text: string) => void;
  onSend: () => void;
}

/** The input and send button at the bottom of a thread. */
export function SendBar({
  label,
  sendLabel,
  text,
  isSending,
  focusKey,
  restriction,
  error,
  onChange,
  onSend,
}: SendBarProps): ReactElement {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (focusKey) input.current?.focus();
  }, [focusKey]);
  return (
    <>
      <SubmitError restriction={restriction} error={error} />
      <View style={styles.line}>
        <View style={styles.input}>
          <Input
            inputRef={input}
            multiline
            isLow
            autoCorrect
            label={label}
            placeholder={label}
            value={text}
            onChangeText={onChange}
          />
        </View>
        <IconButton
          look="filled"
          icon="send"
          label={sendLabel}
          isDisabled={!!restriction || isSending || text.trim() === ''}
          onPress={onSend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  input: { flex: 1 },
});
