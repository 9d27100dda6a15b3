import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Section } from '@/components/Card/Section';
import { PhotoThumbnail } from '@/components/Photo/PhotoThumbnail';
import { SPACING } from '@/constants/theme';
import { listCurrentPhotos, type JobReview } from '@/domain/review/job-review';

const THUMBNAIL_SIZE = 104;

/** The survey photos at a glance. Each also stands under its question. */
export function PhotoStrip({ review }: { readonly review: JobReview }): ReactElement | null {
  const { t } = useTranslation('review');
  const photos = listCurrentPhotos(review).filter(({ parentType }) => parentType === 'survey');
  return photos.length === 0 ? null : (
    <Section title={t('photos.survey', { total: photos.length })}>
      <FlatList
        horizontal
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PhotoThumbnail photo={item} size={THUMBNAIL_SIZE} />}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.photos}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ photos: { gap: SPACING.sm } });
