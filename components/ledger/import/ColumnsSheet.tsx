import { Fragment, useState, type ReactElement } from 'react';
import { FIELDS, type Field } from '@/core/ledger/import/cells/columnTitles';
import { FIELDS_OF, type Layout, type Mapping } from '@/core/ledger/import/read/layout';
import { useTranslation } from '@/hooks/common/useTranslation';
import { columnText, columnTitle } from '@/locales/text/importing';
import { Blocks } from '../../frame/Screen';
import { Sheet } from '../../onDemand';
import { Button, ButtonRow } from '../../ui/Button';
import { Choice } from '@/components/ui/forms/Choice';
import { PickerField } from '@/components/ui/forms/PickerField';

interface ColumnsSheetProps {
  layout: Layout;
  onChange: (columns: Partial<Mapping>) => void;
  onClose: () => void;
}

const NO_COLUMN = '';

export function ColumnsSheet({ layout, onChange, onClose }: ColumnsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<Partial<Mapping>>({});
  const [openField, setOpenField] = useState<Field | null>(null);
  const mapping = { ...layout.mapping, ...changes };

  // Giving holdings a column of types makes them trades.
  const fields = [...new Set<Field>([...FIELDS_OF[layout.content], 'type'])];

  /** A column is one field's, so it leaves the field that had it. */
  function assign(field: Field, option: string): void {
    const place = option === NO_COLUMN ? null : Number(option);
    const former = FIELDS.find((other) => place !== null && mapping[other] === place);
    setChanges({ ...changes, ...(former && { [former]: null }), [field]: place });
    setOpenField(null);
  }
  function finish(): void {
    onChange(changes);
    onClose();
  }

  return (
    <Sheet
      isTall
      title={t('importing.columns')}
      onClose={finish}
      footer={
        <ButtonRow>
          <Button label={t('common.done')} onPress={finish} />
        </ButtonRow>
      }
    >
      <Blocks>
        {fields.map((field) => (
          <Fragment key={field}>
            <PickerField
              label={t(`importField.${field}`)}
              value={mapping[field] === null ? '' : columnText(t, layout, mapping[field])}
              placeholder={t('importing.notUsed')}
              icon={openField === field ? 'chevron-up' : 'chevron-down'}
              onPress={() => setOpenField(openField === field ? null : field)}
            />
            {openField === field && (
              <Choice
                look="wrapped"
                label={t(`importField.${field}`)}
                options={[NO_COLUMN, ...layout.columns.map((_, place) => String(place))]}
                labelOf={(option) =>
                  option === NO_COLUMN ? t('importing.notUsed') : columnTitle(t, layout, Number(option))
                }
                value={String(mapping[field] ?? NO_COLUMN)}
                onChange={(option) => assign(field, option)}
              />
            )}
          </Fragment>
        ))}
      </Blocks>
    </Sheet>
  );
}
