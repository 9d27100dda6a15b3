import englishLabels from '@/locales/en/labels.json';
import spanishLabels from '@/locales/es/labels.json';
import type { Language } from '@/server/http/language';

const ENGLISH_TEXTS = {
  jobTypes: englishLabels.jobType,
  formatAssignmentTitle: (count: number): string =>
    count === 1 ? 'New job assigned' : `${count} new jobs assigned`,
  formatOtherJobs: (count: number): string => `and ${count} more`,
  reviewTitles: { approved: 'Job approved', returned: 'Job returned', cancelled: 'Job cancelled' },
  photoMessage: 'Sent a photo',
};

export const PUSH_TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  es: {
    jobTypes: spanishLabels.jobType,
    formatAssignmentTitle: (count) =>
      count === 1 ? 'Nuevo trabajo asignado' : `${count} trabajos nuevos asignados`,
    formatOtherJobs: (count) => `y ${count} más`,
    reviewTitles: {
      approved: 'Trabajo aprobado',
      returned: 'Trabajo devuelto',
      cancelled: 'Trabajo cancelado',
    },
    photoMessage: 'Envió una foto',
  },
};
