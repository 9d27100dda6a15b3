import { assertValid } from '@/domain/rules/rule-error';

export function assertCompletePosition(
  lat: number | null,
  lng: number | null,
  field: string,
): void {
  assertValid((lat === null) === (lng === null), { code: 'incomplete_position', field });
}
