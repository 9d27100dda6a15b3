import type { JobType } from '@/domain/records/job';

export const JOB_NOTES: Record<JobType, string> = {
  cbrs_survey: 'Call the site contact 30 minutes before arriving.',
  hmno_survey: 'The lane closure permit runs from 9 AM to 3 PM.',
  wifi_install: 'The property manager has the key to the telecom closet.',
  asset_audit: 'Check the serials against the lease exhibit.',
};

export const RETURN_NOTES: Record<JobType, string> = {
  cbrs_survey: 'The mount is hard to see. Please take a closer photo.',
  hmno_survey: 'Please measure mid-span again, over the center of the lane.',
  wifi_install: 'Please run the speed test again from the back office.',
  asset_audit: 'The antenna was there in June. Please check the north face.',
};

/** By site index. The coordinator writes first, and the crew answers. */
export const THREADS: Readonly<Record<number, readonly string[]>> = {
  0: ['Try alternate A if the roof hatch is locked.'],
  4: [
    'The water utility will meet you at the east gate.',
    'On the catwalk now. Two carriers already use the north rail.',
    'Is there room for us on the south side?',
    'Yes, about 3 m of clear rail.',
    'Great. Please get the azimuth from there.',
  ],
  6: ['The tenant is home after 1 PM.', 'Thanks, I will go after lunch.'],
  12: ['No event today, so lot C should be empty.', 'It is fenced off for paving. Walking in.'],
};
