import { assetSchema, type AssetType } from '@/domain/records/asset';

/** The form values that say what a unit is. Both the asset and the Wi-Fi device editors have them. */
export type EquipmentValues = {
  readonly type: AssetType | null;
  readonly make: string;
  readonly model: string;
  readonly serial: string;
  readonly barcode: string | null;
};

export const equipmentSchema = assetSchema
  .pick({
    type: true,
    serial: true,
    barcode: true,
  })
  .extend({ make: assetSchema.shape.make.trim(), model: assetSchema.shape.model.trim() });

export function toEquipmentValues({
  type = null,
  make = '',
  model = '',
  serial = '',
  barcode = null,
}: Partial<EquipmentValues>): EquipmentValues {
  return { type, make, model, serial, barcode };
}
