import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { FormPageView } from '@/components/Survey/FormPageView';
import { FormProgress } from '@/components/Survey/FormProgress';
import { SectionTabs } from '@/components/Survey/SectionTabs';
import { SPACING } from '@/constants/theme';
import { useFormSelector } from '@/hooks/survey/useFormSelector';
import { selectPageIndex } from '@/store/survey-form';

type FormBodyProps = {
  /** Shown beside the progress. */
  readonly status?: ReactNode;
  /** Shown above the questions of each page. */
  readonly children?: ReactNode;
};

function FormNavigation({ status }: FormBodyProps): ReactElement {
  // On a small phone, the keyboard leaves no room for both the tabs and a field.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  return (
    <View style={[styles.navigation, isKeyboardVisible && styles.hidden]}>
      <FormProgress>{status}</FormProgress>
      <SectionTabs />
    </View>
  );
}

/** The form of `SurveyFormContext`, one section at a time. */
export function FormBody({ status, children }: FormBodyProps): ReactElement {
  const page = useFormSelector((state) => state.evaluation.pages[selectPageIndex(state)]);
  return (
    <>
      <FormNavigation status={status} />
      {page && (
        <FormPageView key={page.key} page={page}>
          {children}
        </FormPageView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  navigation: { gap: SPACING.md, paddingBottom: SPACING.sm },
  hidden: { display: 'none' },
});
