import { expect, it } from 'vitest';
import { findSiteDetail } from '@/services/queries/site-detail';
import { createFakeOrg } from '@/test/fake/fake-org';
import {
  buildCandidateChanges,
  candidateFormSchema,
  listLabelChoices,
  toCandidateFormValues,
} from '@/domain/sites/candidate-form';

async function createCandidateEditor() {
  const { phone, backend, siteId } = await createFakeOrg();
  const listCandidates = async () => (await findSiteDetail(phone.store.db, siteId)).candidates;

  /** Edits the candidate labelled `label`, or a new one if it is null. */
  async function saveCandidate(label: string | null, changes: object) {
    const candidates = await listCandidates();
    const original = candidates.find((candidate) => candidate.label === label) ?? null;
    const edit = {
      siteId,
      candidateId: original?.id ?? phone.store.createId(),
      original,
      candidates,
    };
    const values = candidateFormSchema.parse({
      ...toCandidateFormValues(original, candidates),
      ...changes,
    });
    await phone.store.saveEach(buildCandidateChanges(edit, values));
  }

  async function pullLatitudesByLabel() {
    await phone.sync();
    return Object.fromEntries(
      backend
        .listRecords('candidate')
        .map(({ kind, label, plannedLat }) => [`${kind} ${label}`, plannedLat]),
    );
  }

  return { phone, listCandidates, saveCandidate, pullLatitudesByLabel };
}

const POINT_TEXTS = { plannedLat: '40', plannedLng: '-105' };

it('gives the former primary the letter of the promoted alternate', async () => {
  const { saveCandidate, pullLatitudesByLabel } = await createCandidateEditor();
  await saveCandidate(null, { ...POINT_TEXTS, label: 'C' });
  await saveCandidate('C', { label: 'Primary' });
  expect(await pullLatitudesByLabel()).toEqual({ 'primary Primary': 40, 'alternate C': 39.7525 });
});

it('creates a candidate as the primary', async () => {
  const { saveCandidate, pullLatitudesByLabel } = await createCandidateEditor();
  await saveCandidate(null, { ...POINT_TEXTS, label: 'Primary' });
  expect(await pullLatitudesByLabel()).toEqual({ 'primary Primary': 40, 'alternate A': 39.7525 });
});

it('queues nothing for an unchanged form', async () => {
  const { phone, saveCandidate } = await createCandidateEditor();
  await saveCandidate('Primary', {});
  expect(phone.status.pendingCount).toBe(0);
});

it('offers an alternate the primary label, its own letter and the free ones', async () => {
  const { saveCandidate, listCandidates } = await createCandidateEditor();
  await saveCandidate(null, POINT_TEXTS);
  await saveCandidate(null, POINT_TEXTS);
  const candidates = await listCandidates();
  expect(listLabelChoices(candidates[1], candidates)).toEqual(['Primary', 'A', 'C', 'D', 'E']);
});
