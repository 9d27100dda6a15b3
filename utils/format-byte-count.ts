import { roundTo } from '@/domain/units/decimal';

export function formatByteCount(byteCount: number): string {
  return byteCount < 1e9
    ? `${roundTo(byteCount / 1e6, 1)} MB`
    : `${roundTo(byteCount / 1e9, 1)} GB`;
}
