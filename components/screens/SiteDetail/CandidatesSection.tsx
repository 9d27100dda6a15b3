import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '@/components/Card/LinkRow';
import { RowGroup } from '@/components/Card/RowGroup';
import { Section } from '@/components/Card/Section';
import { ALTERNATE_LABELS } from '@/domain/records/candidate';
import { isSurveyJobType, type Job } from '@/domain/records/job';
import { listFreeLabels } from '@/domain/rules/candidate';
import type { SiteDetail } from '@/services/queries/site-detail';
import { CandidateCard } from '@/components/screens/SiteDetail/CandidateCard';

type CandidatesSectionProps = { readonly detail: SiteDetail; readonly job: Job | null };

export function CandidatesSection({ detail, job }: CandidatesSectionProps): ReactElement {
  const { site, candidates, surveys } = detail;
  const { t } = useTranslation(['sites', 'rules']);
  const canAddAlternate = listFreeLabels(candidates).length > 0;
  const limitText = t('rules:too_many_alternates', { max: ALTERNATE_LABELS.length });
  return (
    <Section title={t('candidates')} footnote={canAddAlternate ? undefined : limitText}>
      {candidates.map((candidate) => (
        <CandidateCard
          key={candidate.id}
          candidate={candidate}
          surveyJob={job && isSurveyJobType(job.type) ? job : null}
          surveys={surveys.filter(({ candidateId }) => candidateId === candidate.id)}
        />
      ))}
      {canAddAlternate && (
        <RowGroup>
          <LinkRow
            variant="action"
            icon="add"
            label={t('addAlternate')}
            onPress={() => router.navigate(`/candidate/edit?siteId=${site.id}`)}
          />
        </RowGroup>
      )}
    </Section>
  );
}
