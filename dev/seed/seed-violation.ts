import { randomUUID } from 'node:crypto';
import type { Visit } from '@/dev/seed/visit';
import type { Violation } from '@/domain/records/violation';
import { buildCreate } from '@/domain/sync/write';

type Finding = Pick<Violation, 'category' | 'severity' | 'description'>;

const LOW_SPAN: Finding = {
  category: 'clearance',
  severity: 'high',
  description: 'Mid-span is 4.4 m over the road; 4.72 m is required.',
};

/** By site index. */
const FINDINGS: Readonly<Record<number, Finding>> = {
  5: LOW_SPAN,
  9: { category: 'grounding', severity: 'medium', description: 'The ground wire is cut at 2 m.' },
  13: LOW_SPAN,
  17: {
    category: 'pole_condition',
    severity: 'low',
    description: 'Woodpecker holes near the top.',
  },
  25: {
    category: 'attachment_spacing',
    severity: 'medium',
    description: 'Two cables share a bolt.',
  },
  29: { category: 'grounding', severity: 'medium', description: 'The bonding clamp is loose.' },
};

export function hasLowSpan(siteIndex: number): boolean {
  return FINDINGS[siteIndex] === LOW_SPAN;
}

/** Logs the site's violation with a photo, if it has one. */
export async function seedViolation(visit: Visit, reference: string): Promise<void> {
  const { siteIndex, siteId, candidateId, crew, position, date } = visit;
  const finding = FINDINGS[siteIndex];
  if (!finding) {
    return;
  }
  const parentId = randomUUID();
  await crew.pushWrites(
    [buildCreate('violation', parentId, { ...finding, siteId, candidateId, reference })],
    date,
  );
  await crew.addPhoto({ parentType: 'violation', parentId, category: 'damage', ...position }, date);
}
