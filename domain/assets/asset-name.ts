import type { Asset } from '@/domain/records/asset';

export function formatAssetName({ make, model }: Pick<Asset, 'make' | 'model'>): string {
  return `${make} ${model}`;
}
