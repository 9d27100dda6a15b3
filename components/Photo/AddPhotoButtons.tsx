import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button/Button';
import { ButtonRow } from '@/components/Button/ButtonRow';
import type { PhotoSource } from '@/domain/records/photo';

type AddPhotoButtonsProps = {
  /** Without it, the buttons are disabled. */
  readonly onAdd?: (source: PhotoSource) => Promise<unknown>;
};

/** Takes a line of its own at the end of a wrapping row of thumbnails. */
export function AddPhotoButtons({ onAdd }: AddPhotoButtonsProps): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  return (
    <View style={styles.line}>
      <ButtonRow>
        <Button
          variant="tinted"
          icon="camera-outline"
          label={t('add.camera')}
          isDisabled={!onAdd}
          onPress={() => onAdd?.('camera')}
        />
        <Button
          variant="tinted"
          icon="images-outline"
          label={t('labels:photoSource.gallery')}
          accessibilityLabel={t('add.gallery')}
          isDisabled={!onAdd}
          onPress={() => onAdd?.('gallery')}
        />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ line: { width: '100%' } });
