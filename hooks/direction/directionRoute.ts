import type { FormField } from '@/domain/records/form-template';
import { createToolRoute } from '@/hooks/createToolRoute';

export type DirectionSensor = NonNullable<FormField['sensor']>;

/** Resolves to the angle in whole degrees. */
export const directionRoute = createToolRoute<DirectionSensor, number>('/tools/direction');
