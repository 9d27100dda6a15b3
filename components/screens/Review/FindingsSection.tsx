import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRowStyles } from '@/components/Card/row-styles';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { WrapRow } from '@/components/Layout/WrapRow';
import { PhotoThumbnail } from '@/components/Photo/PhotoThumbnail';
import { Banner } from '@/components/Status/Banner';
import { AppText } from '@/components/Text/AppText';
import { Icon } from '@/components/Text/Icon';
import { SPACING } from '@/constants/theme';
import { isFlag, type Finding } from '@/domain/review/finding';
import type { JobReview } from '@/domain/review/job-review';
import { listFindings } from '@/domain/review/list-findings';
import { useFindingText } from '@/hooks/review/useFindingText';
import { useCandidateName } from '@/hooks/sites/useCandidateName';

const THUMBNAIL_SIZE = 72;

type FindingRowProps = { readonly finding: Finding; readonly namesCandidate: boolean };

function FindingRow({ finding, namesCandidate }: FindingRowProps): ReactElement {
  const rowStyles = useRowStyles();
  const getCandidateName = useCandidateName();
  const { title, detail } = useFindingText(finding);
  const candidateName = namesCandidate && finding.candidate && getCandidateName(finding.candidate);
  return (
    <View style={[rowStyles.row, styles.row]}>
      {isFlag(finding) ? <Icon name="flag" color="warning" /> : <Icon name="information-circle" />}
      <View style={rowStyles.body}>
        <AppText variant="bodyStrong">{[title, candidateName].filter(Boolean).join(' · ')}</AppText>
        <AppText color="secondary">{detail}</AppText>
        {'photos' in finding && (
          <WrapRow style={styles.photos}>
            {finding.photos.map((photo) => (
              <PhotoThumbnail key={photo.id} photo={photo} size={THUMBNAIL_SIZE} />
            ))}
          </WrapRow>
        )}
      </View>
    </View>
  );
}

export function FindingsSection({ review }: { readonly review: JobReview }): ReactElement {
  const { t } = useTranslation('review');
  const findings = listFindings(review);
  return (
    <>
      {review.job.status === 'submitted' && !findings.some(isFlag) && (
        <Banner tone="success" title={t('noFlags.title')} message={t('noFlags.message')} />
      )}
      {findings.length > 0 && (
        <Section title={t('findings')}>
          <RowGroup>
            {findings.map((finding, index) => (
              <FindingRow
                key={index}
                finding={finding}
                namesCandidate={review.candidates.length > 1}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  photos: { marginTop: SPACING.xs },
});
