import { useState, type ReactElement } from 'react';
import { formatPercentile } from '@/core/common/format';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { DcaView } from '@/hooks/portfolios/useDca';
import { PickerField } from '@/components/ui/forms/PickerField';
import { MenuSheet } from '@/components/ui/Menu';

interface IndexFieldProps extends Pick<DcaView, 'index' | 'indices'> {
  error: string | undefined;
  onChange: (indexCode: string) => void;
}

export function IndexField({ index, indices, error, onChange }: IndexFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <PickerField
        icon="chevron-down"
        label={t('dca.index.label')}
        placeholder={t('dca.index.choose')}
        hint={t('dca.index.hint')}
        error={error}
        value={index?.name ?? ''}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <MenuSheet
          title={t('dca.index.choose')}
          items={indices.map(({ indexCode, name, pePct }) => ({
            icon: indexCode === index?.code ? 'check-circle' : 'circle',
            label: name,
            detail: t('dca.index.percentile', { percentile: formatPercentile(pePct) }),
            onPress: () => onChange(indexCode),
          }))}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
