import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/Button/IconButton';
import { QueryScreen } from '@/components/Layout/QueryScreen';
import { Screen } from '@/components/Layout/Screen';
import { ListControls } from '@/components/List/ListControls';
import { PhotoActions } from '@/components/screens/Photo/PhotoActions';
import { PhotoInfoSheet } from '@/components/screens/Photo/PhotoInfoSheet';
import { PhotoPager } from '@/components/screens/Photo/PhotoPager';
import { ZoomablePhoto } from '@/components/screens/Photo/ZoomablePhoto';
import { Banner } from '@/components/Status/Banner';
import { AppText } from '@/components/Text/AppText';
import { FIXED_COLORS, SPACING } from '@/constants/theme';
import { isActivePhoto } from '@/domain/records/photo';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSession } from '@/hooks/useSession';
import { findRecord } from '@/services/database/records';

export function PhotoScreen(): ReactElement {
  const { t } = useTranslation(['photos', 'labels']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useSession();
  const { formatDateTime } = useDateFormat();
  const query = useLocalQuery({
    key: ['viewedPhoto', id],
    entities: ['photo'],
    query: (db) => findRecord(db, 'photo', id),
    keepPrevious: true,
  });
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  return (
    <QueryScreen title={t('title')} query={query}>
      {(photo) => (
        <Screen
          width="full"
          title={t(`labels:photoCategory.${photo.category}`)}
          subtitle={formatDateTime(photo.takenAt)}
          actions={
            <IconButton
              icon="information-circle-outline"
              label={t('details')}
              onPress={() => setIsInfoOpen(true)}
            />
          }
          footer={
            photo.authorId === user.id && isActivePhoto(photo) && <PhotoActions photo={photo} />
          }
        >
          {photo.voidReason !== null && (
            <ListControls>
              <Banner tone="warning" title={t('void.banner')} message={photo.voidReason} />
            </ListControls>
          )}
          <ZoomablePhoto key={photo.id} photo={photo} />
          {photo.caption !== '' && (
            <AppText color="onFill" numberOfLines={3} style={styles.caption}>
              {photo.caption}
            </AppText>
          )}
          <PhotoPager photo={photo} />
          {isInfoOpen && <PhotoInfoSheet photo={photo} onClose={() => setIsInfoOpen(false)} />}
        </Screen>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  caption: { padding: SPACING.lg, textAlign: 'center', backgroundColor: FIXED_COLORS.black },
});
