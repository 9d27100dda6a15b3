import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useFormScope } from '@/hooks/survey/useFormScope';
import type { SurveyFormState } from '@/store/survey-form';

/** The component renders again only when the selection changes, compared shallowly. */
export function useFormSelector<Selection>(
  select: (state: SurveyFormState) => Selection,
): Selection {
  return useStore(useFormScope().form.state, useShallow(select));
}
