import { z } from 'zod';
import { formatRadius } from '@/domain/geo/format-radius';
import { parseRadius } from '@/domain/geo/parse-radius';
import { CLEARANCE_KEYS, formatClearance, type ClearanceKey } from '@/domain/make-ready/clearances';
import { allowNull, geofenceRadiusSchema, heightSchema } from '@/domain/records/fields';
import { orgSchema, type Org, type UnitSystem } from '@/domain/records/org';
import { fromTypedText } from '@/domain/typed-text';
import { parseLength } from '@/domain/units/length';

type TextFieldName = ClearanceKey | 'name' | 'geofenceRadiusM' | 'tileUrlTemplate' | 'sasUserId';
type OrganizationValues = Record<TextFieldName, string> & Pick<Org, 'units'>;

function mapClearances<Value>(getValue: (key: ClearanceKey) => Value): Record<ClearanceKey, Value> {
  return Object.fromEntries(CLEARANCE_KEYS.map((key) => [key, getValue(key)])) as Record<
    ClearanceKey,
    Value
  >;
}

export function toOrganizationValues(org: Org, units: UnitSystem): OrganizationValues {
  return {
    name: org.name,
    units: org.units,
    geofenceRadiusM: formatRadius(org.geofenceRadiusM, units),
    tileUrlTemplate: org.tileUrlTemplate ?? '',
    sasUserId: org.sasUserId ?? '',
    ...mapClearances((key) => {
      const minimumM = org.clearanceMinimumsM[key];
      return minimumM === undefined ? '' : formatClearance(minimumM, units);
    }),
  };
}

export function buildOrganizationSchema(typedUnits: UnitSystem): z.ZodType<Partial<Org>> {
  const minimumSchema = fromTypedText(allowNull(heightSchema), (text) =>
    parseLength(text, typedUnits),
  );
  return z
    .object({
      name: orgSchema.shape.name,
      units: orgSchema.shape.units,
      geofenceRadiusM: fromTypedText(geofenceRadiusSchema, (text) => parseRadius(text, typedUnits)),
      tileUrlTemplate: fromTypedText(orgSchema.shape.tileUrlTemplate),
      sasUserId: fromTypedText(orgSchema.shape.sasUserId),
      ...mapClearances(() => minimumSchema),
    })
    .transform(({ name, units, geofenceRadiusM, tileUrlTemplate, sasUserId, ...minimums }) => {
      const overrides = Object.entries(minimums).flatMap(([key, minimumM]) =>
        minimumM === null ? [] : [[key, minimumM] as const],
      );
      return {
        name,
        units,
        geofenceRadiusM,
        tileUrlTemplate,
        sasUserId,
        clearanceMinimumsM: Object.fromEntries(overrides),
      };
    });
}
