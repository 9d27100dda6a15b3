import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { AppText } from '@/components/Text/AppText';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { FormSection } from '@/domain/records/form-template';
import { useFormScope } from '@/hooks/survey/useFormScope';
import { useSectionTitle } from '@/hooks/survey/useSectionTitle';
import { confirmAction } from '@/store/dialog-store';

type InstanceHeaderProps = {
  readonly section: FormSection;
  readonly instanceIndex: number;
  readonly isRemovable: boolean;
};

/** The title of one instance of a repeating section, such as "Sector 2". */
export function InstanceHeader({
  section,
  instanceIndex,
  isRemovable,
}: InstanceHeaderProps): ReactElement {
  const { t } = useTranslation('survey');
  const { deleteInstance } = useFormScope();
  const getSectionTitle = useSectionTitle();
  const name = getSectionTitle(section, instanceIndex);

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('repeat.removeTitle', { name }),
      message: t('repeat.removeMessage'),
      confirmLabel: t('repeat.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteInstance(section, instanceIndex);
    }
  }

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="rowTitle" style={styles.title}>
        {name}
      </AppText>
      {isRemovable && (
        <IconButton
          icon="trash-outline"
          label={t('repeat.remove', { name })}
          onPress={confirmRemoval}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
  },
  title: { flex: 1 },
});
