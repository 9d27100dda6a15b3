import type { HeightMethod } from '@/domain/records/fields';
import { createToolRoute } from '@/hooks/createToolRoute';

export type CapturedHeight = { readonly heightM: number; readonly method: HeightMethod };

export const measureRoute = createToolRoute<{ readonly label: string }, CapturedHeight>(
  '/tools/measure',
);
