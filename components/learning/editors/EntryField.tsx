import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/forms/Input';
import { useTranslation } from '@/hooks/common/useTranslation';

const URL_INPUT = { inputMode: 'url', autoCapitalize: 'none', placeholder: 'https://' } as const;

const INPUT_PROPS = {
  title: {},
  guest: {},
  teacher: {},
  summary: { multiline: true },
  bodyMd: { multiline: true, rows: 14 },
  productId: { autoCapitalize: 'none' },
  streamUrl: URL_INPUT,
  replayUrl: URL_INPUT,
  videoUrl: URL_INPUT,
} satisfies Record<string, TextInputProps & { rows?: number }>;

interface EntryFieldProps<Name extends string> {
  form: {
    entry: Record<NoInfer<Name>, string>;
    errorOf: (field: NoInfer<Name>) => string | undefined;
    change: (typed: object) => void;
  };
  name: Name;
  hint?: string;
}

export function EntryField<Name extends keyof typeof INPUT_PROPS>({
  form,
  name,
  hint,
}: EntryFieldProps<Name>): ReactElement {
  const { t } = useTranslation();
  const field: keyof typeof INPUT_PROPS = name;
  return (
    <TextField
      {...INPUT_PROPS[field]}
      label={t(`editor.field.${field}`)}
      hint={hint}
      value={form.entry[name]}
      error={form.errorOf(name)}
      onChangeText={(text) => form.change({ [name]: text })}
    />
  );
}
