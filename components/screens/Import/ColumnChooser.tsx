import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ChoiceField } from '@/components/Input/ChoiceField';
import { ColumnField } from '@/components/screens/Import/ColumnField';
import {
  POSITION_LAYOUT_NAMES,
  applyPositionLayout,
  getPositionLayout,
  listPositionFields,
  type PositionLayout,
} from '@/domain/imports/position-columns';
import type { ColumnMapping, ImportColumn, ImportField } from '@/domain/imports/protocol';

type ColumnChooserProps = {
  readonly columns: readonly ImportColumn[];
  readonly initialMapping: ColumnMapping;
  readonly onApply: (mapping: ColumnMapping) => void;
};

export function ColumnChooser({
  columns,
  initialMapping,
  onApply,
}: ColumnChooserProps): ReactElement {
  const { t } = useTranslation('office');
  const [mapping, setMapping] = useState(initialMapping);
  const [layout, setLayout] = useState(getPositionLayout(initialMapping));

  function selectLayout(nextLayout: PositionLayout): void {
    setLayout(nextLayout);
    setMapping(applyPositionLayout(mapping, nextLayout));
  }

  function renderField(field: ImportField): ReactElement {
    return (
      <ColumnField
        key={field}
        label={t(`import.columns.field.${field}`)}
        columns={columns}
        value={mapping[field]}
        onChange={(index) => setMapping({ ...mapping, [field]: index })}
      />
    );
  }

  return (
    <>
      <Card>
        {renderField('code')}
        {renderField('name')}
        <ChoiceField
          label={t('import.columns.layoutLabel')}
          options={POSITION_LAYOUT_NAMES.map((value) => ({
            value,
            label: t(`import.columns.layout.${value}`),
          }))}
          value={layout}
          onChange={selectLayout}
        />
        {listPositionFields(layout).map(renderField)}
        {renderField('geofenceRadiusM')}
      </Card>
      <Button label={t('import.columns.apply')} onPress={() => onApply(mapping)} />
    </>
  );
}
