import { useTranslation } from 'react-i18next';
import type { JobReview } from '@/domain/review/job-review';
import { countPhotoArrival } from '@/domain/review/photo-arrival';
import { buildJobMove } from '@/domain/sync/write';
import { useSession } from '@/hooks/useSession';
import { confirmAction, promptForText } from '@/store/dialog-store';
import { showSuccessToast } from '@/store/toasts';

type Decision = 'approved' | 'returned' | 'cancelled';

type ReviewActions = {
  readonly approveJob: () => Promise<void>;
  readonly returnJob: () => Promise<void>;
  readonly cancelJob: () => Promise<void>;
};

export function useReviewActions(review: JobReview): ReviewActions {
  const { t } = useTranslation('review');
  const { store } = useSession();

  async function saveDecision(decision: Decision, reviewNote: string | null = null): Promise<void> {
    await store.saveEach([buildJobMove(review.job.id, decision, { reviewNote })]);
    showSuccessToast(t(`decided.${decision}`));
  }

  async function approveJob(): Promise<void> {
    const { arrivedCount, totalCount } = countPhotoArrival(review);
    const isConfirmed =
      arrivedCount === totalCount ||
      (await confirmAction({
        title: t('approveEarly.title', { count: totalCount - arrivedCount }),
        message: t('approveEarly.message'),
        confirmLabel: t('approveEarly.confirm'),
        cancelLabel: t('approveEarly.wait'),
      }));
    if (isConfirmed) {
      await saveDecision('approved');
    }
  }

  async function returnJob(): Promise<void> {
    const note = await promptForText({
      title: t('returnDialog.title'),
      message: t('returnDialog.message'),
      input: { label: t('returnDialog.note') },
      confirmLabel: t('returnDialog.confirm'),
    });
    if (note !== null) {
      await saveDecision('returned', note);
    }
  }

  async function cancelJob(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('cancelDialog.title'),
      message: t('cancelDialog.message'),
      confirmLabel: t('cancelDialog.confirm'),
      cancelLabel: t('cancelDialog.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveDecision('cancelled');
    }
  }

  return { approveJob, returnJob, cancelJob };
}
