import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { TextField } from '@/components/ui/forms/Input';

const ADDRESS = { inputMode: 'url', autoCapitalize: 'none', placeholder: 'https://' } as const;

const KEYPADS = {
  title: {},
  guest: {},
  teacher: {},
  summary: { multiline: true },
  bodyMd: { multiline: true, rows: 14 },
  productId: { autoCapitalize: 'none' },
  streamUrl: ADDRESS,
  replayUrl: ADDRESS,
  videoUrl: ADDRESS,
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

export function EntryField<Name extends keyof typeof KEYPADS>({
  form,
  name,
  hint,
}: EntryFieldProps<Name>): ReactElement {
  const { t } = useTranslation();
  const field: keyof typeof KEYPADS = name;
  return (
    <TextField
      {...KEYPADS[field]}
      label={t(`editor.field.${field}`)}
      hint={hint}
      value={form.entry[name]}
      error={form.errorOf(name)}
      onChangeText={(text) => form.change({ [name]: text })}
    />
  );
}
