import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { PickerField } from '@/components/Input/PickerField';
import { Sheet } from '@/components/Overlay/Sheet';
import { truncateValue } from '@/domain/imports/problems';
import type { ImportColumn } from '@/domain/imports/protocol';

type ColumnFieldProps = {
  readonly label: string;
  readonly columns: readonly ImportColumn[];
  /** A column's `index`, or null for no column. */
  readonly value: number | null;
  readonly onChange: (index: number | null) => void;
};

function formatSamples({ samples }: ImportColumn): string {
  return truncateValue(samples.join(' · '));
}

export function ColumnField({ label, columns, value, onChange }: ColumnFieldProps): ReactElement {
  const { t } = useTranslation('office');
  const [isOpen, setIsOpen] = useState(false);
  const selectedColumn = columns.find(({ index }) => index === value) ?? null;

  function getColumnName({ header, index }: ImportColumn): string {
    return truncateValue(header) || t('import.columns.unnamed', { number: index + 1 });
  }

  function selectColumn(index: number | null): void {
    onChange(index);
    setIsOpen(false);
  }

  return (
    <PickerField
      label={label}
      hint={selectedColumn && formatSamples(selectedColumn)}
      placeholder={t('import.columns.none')}
      valueText={selectedColumn && getColumnName(selectedColumn)}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && (
        <Sheet title={t('import.columns.choose', { label })} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {columns.map((column) => (
              <LinkRow
                key={column.index}
                label={getColumnName(column)}
                detail={formatSamples(column)}
                onPress={() => selectColumn(column.index)}
              />
            ))}
            <LinkRow label={t('import.columns.none')} onPress={() => selectColumn(null)} />
          </RowGroup>
        </Sheet>
      )}
    </PickerField>
  );
}
