import { SEED_ACCOUNTS } from '@/dev/seed/accounts';
import { createSeedClient } from '@/dev/seed/seed-client';

/** The ids of the sample org's records that the catalogue's links name. */
export async function findSampleIds(serverUrl: string): Promise<Record<string, string>> {
  const [office, surveyor] = await Promise.all(
    [SEED_ACCOUNTS.admin, SEED_ACCOUNTS.surveyor].map(async ({ email }) =>
      (await createSeedClient(serverUrl, email)).pullChanges(),
    ),
  );
  function findJob(siteName: string) {
    const site = office.site.find(({ name }) => name === siteName);
    return office.job.find(({ siteId }) => siteId === site.id);
  }
  const jobs = {
    assigned: findJob('Larimer Square rooftop'),
    cbrs: findJob('Sloan Lake water tank'),
    hmno: findJob('Evans & Downing pole'),
    install: findJob('Cherry Creek Apartments'),
    audit: findJob('RiNo brewery roof'),
    returned: findJob('Westminster Station mast'),
    returnedInstall: findJob('Baker Street Market'),
    submitted: findJob('Stadium lot C light pole'),
    submittedHmno: findJob('Broadway & Alameda strand'),
    submittedInstall: findJob('Capitol Hill Commons'),
    submittedAudit: findJob('Tech Center tower 2'),
    approved: findJob('Arvada Ridge water tank'),
  };
  const findIdAt = (records: readonly { id: string; siteId: string }[], { siteId }) =>
    records.find((record) => record.siteId === siteId).id;
  const submittedSurvey = findIdAt(office.surveyResponse, jobs.submitted);
  return {
    ...Object.fromEntries(
      Object.entries(jobs).flatMap(([name, { id, siteId }]) => [
        [`${name}Job`, id],
        [`${name}Site`, siteId],
      ]),
    ),
    submittedSurvey,
    cbrsDraft: findIdAt(surveyor.surveyResponse, jobs.cbrs),
    hmnoDraft: findIdAt(surveyor.surveyResponse, jobs.hmno),
    candidate: findIdAt(office.candidate, jobs.hmno),
    violation: findIdAt(office.violation, jobs.hmno),
    radio: findIdAt(
      office.asset.filter(({ type, status }) => type === 'radio' && status === 'active'),
      jobs.audit,
    ),
    cpe: findIdAt(office.asset, jobs.returnedInstall),
    photo: office.photo.find(({ parentId }) => parentId === submittedSurvey).id,
    user: jobs.assigned.assigneeId,
  };
}
