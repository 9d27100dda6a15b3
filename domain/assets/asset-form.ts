import { z } from 'zod';
import {
  equipmentSchema,
  toEquipmentValues,
  type EquipmentValues,
} from '@/domain/assets/equipment-form';
import { toPoint, type Point } from '@/domain/geo/point';
import { pendingPhotosSchema, type PendingPhoto } from '@/domain/photos/pending-photo';
import { assetSchema, type Asset } from '@/domain/records/asset';
import type { HeightMethod } from '@/domain/records/fields';
import type { UnitSystem } from '@/domain/records/org';
import { fromTypedText } from '@/domain/typed-text';
import { formatLength, parseLength } from '@/domain/units/length';
import { pickChangedFields } from '@/domain/sync/write';

export const HEIGHT_FIELDS = ['mountHeightM', 'deviceHeightM'] as const;
export type HeightField = (typeof HEIGHT_FIELDS)[number];

export type AssetFormValues = EquipmentValues &
  Readonly<Record<HeightField, string>> & {
    readonly siteId: string | null;
    readonly mac: string;
    /** The heights that still hold an AR measurement. */
    readonly measuredFields: readonly HeightField[];
    readonly position: Point | null;
    readonly photos: readonly PendingPhoto[];
  };

export type AssetFormOutput = {
  readonly fields: Partial<Asset> & Pick<Asset, 'siteId'>;
  readonly photos: readonly PendingPhoto[];
};

/** The record fields that are computed from form values of other names. */
const SOURCE_VALUES: Readonly<Record<string, readonly (keyof AssetFormValues)[]>> = {
  lat: ['position'],
  lng: ['position'],
  heightMethod: [...HEIGHT_FIELDS, 'measuredFields'],
};

/** An asset has one method for both heights, so it is `ar` only if no height was typed. */
function getHeightMethod(
  heights: Pick<Asset, HeightField>,
  measuredFields: readonly HeightField[],
): HeightMethod | null {
  const filledFields = HEIGHT_FIELDS.filter((field) => heights[field] !== null);
  if (filledFields.length === 0) {
    return null;
  }
  return filledFields.every((field) => measuredFields.includes(field)) ? 'ar' : 'manual';
}

export function createAssetFormSchema(units: UnitSystem): z.ZodType<AssetFormOutput> {
  const { shape } = assetSchema;
  return equipmentSchema
    .extend({
      siteId: shape.siteId,
      mac: fromTypedText(shape.mac),
      mountHeightM: fromTypedText(shape.mountHeightM, (text) => parseLength(text, units)),
      deviceHeightM: fromTypedText(shape.deviceHeightM, (text) => parseLength(text, units)),
      measuredFields: z.array(z.enum(HEIGHT_FIELDS)),
      position: assetSchema.pick({ lat: true, lng: true }).nullable(),
      photos: pendingPhotosSchema,
    })
    .transform(({ measuredFields, position, photos, ...fields }) => ({
      fields: { ...fields, ...position, heightMethod: getHeightMethod(fields, measuredFields) },
      photos,
    }));
}

export function toAssetFormValues(asset: Partial<Asset>, units: UnitSystem): AssetFormValues {
  const formatHeight = (heightM: number | null = null): string =>
    heightM === null ? '' : formatLength(heightM, units);
  return {
    ...toEquipmentValues(asset),
    siteId: asset.siteId ?? null,
    mac: asset.mac ?? '',
    mountHeightM: formatHeight(asset.mountHeightM),
    deviceHeightM: formatHeight(asset.deviceHeightM),
    measuredFields: HEIGHT_FIELDS.filter(
      (field) => asset.heightMethod === 'ar' && typeof asset[field] === 'number',
    ),
    position: toPoint(asset.lat ?? null, asset.lng ?? null),
    photos: [],
  };
}

/**
 * The `fields` that the user changed. Writing the others would round a height to its displayed
 * text, and undo a change that synced while the editor was open.
 */
export function pickEditedFields(
  fields: Partial<Asset>,
  initialValues: AssetFormValues,
  values: AssetFormValues,
): Partial<Asset> {
  const editedValues = pickChangedFields(initialValues, values);
  return Object.fromEntries(
    Object.entries(fields).filter(([field]) =>
      (SOURCE_VALUES[field] ?? [field]).some((name) => name in editedValues),
    ),
  );
}
