import { defineOptions, type SectionDefinition } from '@/domain/forms/built-in/section';

export const ACCESS_SECTION: SectionDefinition = {
  key: 'access',
  title: 'Access',
  fields: [
    { key: 'address', label: 'Address', kind: 'text' },
    { key: 'owner', label: 'Property owner', kind: 'text' },
    {
      key: 'accessMethod',
      label: 'Access method',
      required: true,
      ...defineOptions({
        ladder: 'Ladder',
        bucket_truck: 'Bucket truck',
        roof: 'Roof',
        climb: 'Climb',
      }),
    },
    { key: 'trafficControl', label: 'Traffic control needed?', kind: 'bool' },
    { key: 'accessNotes', label: 'Access notes', kind: 'text', format: 'multiline' },
    { key: 'hazards', label: 'Hazards', kind: 'text', format: 'multiline' },
  ],
};

export const PHOTOS_SECTION: SectionDefinition = {
  key: 'photos',
  title: 'Photos',
  fields: [
    { key: 'overviewPhoto', label: 'Overview photo', kind: 'photo', required: true },
    { key: 'mountPhoto', label: 'Mount photo', kind: 'photo', required: true },
    { key: 'northPhoto', label: 'View north', kind: 'photo' },
    { key: 'eastPhoto', label: 'View east', kind: 'photo' },
    { key: 'southPhoto', label: 'View south', kind: 'photo' },
    { key: 'westPhoto', label: 'View west', kind: 'photo' },
    { key: 'labelPhoto', label: 'Label photo', kind: 'photo' },
    { key: 'powerPhoto', label: 'Power photo', kind: 'photo' },
    { key: 'groundingPhoto', label: 'Grounding photo', kind: 'photo' },
  ],
};

export const OUTCOME_SECTION: SectionDefinition = {
  key: 'outcome',
  title: 'Outcome',
  fields: [
    {
      key: 'verdict',
      label: 'Verdict',
      required: true,
      ...defineOptions({ viable: 'Viable', needs_work: 'Needs work', rejected: 'Rejected' }),
    },
    {
      key: 'verdictReason',
      label: 'Reason',
      kind: 'text',
      format: 'multiline',
      required: true,
      showWhen: { key: 'verdict', anyOf: ['needs_work', 'rejected'] },
    },
    { key: 'notes', label: 'Notes', kind: 'text', format: 'multiline' },
  ],
};
