import { useRoute } from 'expo-router';

/** For parameters that hold free text. `useLocalSearchParams` decodes twice, and corrupts `%41`. */
export function useTextParams<Params extends object>(): Partial<Params> {
  return useRoute().params ?? {};
}
