import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button/Button';
import { Card } from '@/components/Card/Card';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { InstanceHeader } from '@/components/Survey/InstanceHeader';
import { QuestionField } from '@/components/Survey/Question/QuestionField';
import { SPACING } from '@/constants/theme';
import type { FormPage } from '@/domain/forms/evaluate-form';
import { addInstance } from '@/domain/forms/repeat-instances';
import { MAX_REPEAT_COUNT } from '@/domain/records/form-template';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useSectionTitle } from '@/hooks/survey/useSectionTitle';

type FormPageViewProps = {
  readonly page: FormPage;
  /** Shown above the questions. */
  readonly children?: ReactNode;
};

export function FormPageView({ page, children }: FormPageViewProps): ReactElement {
  const { section, instances } = page;
  const { t } = useTranslation('survey');
  const { form } = useFormScope();
  const getSectionTitle = useSectionTitle();
  const scrollRequest = useStore(form.state, (state) => state.scrollRequest);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const targetRef = useRef<View>(null);

  useEffect(() => {
    // A page that has just mounted can scroll only after its first frame.
    const frame = requestAnimationFrame(() => {
      if (scrollRequest && contentRef.current) {
        targetRef.current?.measureLayout(contentRef.current, (_, top) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.xl) }),
        );
      }
    });
    return () => cancelAnimationFrame(frame);
  }, [scrollRequest]);

  return (
    <ScrollBody ref={scrollRef} keyboardDismissMode="interactive">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
        {instances.map((questions, index) => (
          <Card key={index} role="region" aria-label={getSectionTitle(section, index)}>
            {section?.repeatLabel && (
              <InstanceHeader
                section={section}
                instanceIndex={index}
                isRemovable={instances.length > 1}
              />
            )}
            {questions.map((question) => (
              <View
                key={question.answerKey}
                ref={question.answerKey === scrollRequest?.answerKey ? targetRef : null}
                collapsable={false}
                style={styles.question}
              >
                <QuestionField {...question} />
              </View>
            ))}
          </Card>
        ))}
        {section?.repeatLabel && instances.length < MAX_REPEAT_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('repeat.add', { name: getSectionTitle(section, instances.length) })}
            onPress={() => form.updateDraft((draft) => addInstance(draft, section))}
          />
        )}
      </View>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg },
  question: { gap: SPACING.sm },
});
