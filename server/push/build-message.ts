import type { ExpoPushMessage } from 'expo-server-sdk';
import { DEFAULT_LANGUAGE } from '@/server/http/language';
import type { DuePush } from '@/server/push/due-pushes';
import { PUSH_TEXTS } from '@/server/push/push-texts';

function buildText({
  notification,
  notificationIds,
  language,
  actorName,
  siteName,
  jobType,
}: DuePush): Pick<ExpoPushMessage, 'title' | 'body'> {
  const texts = PUSH_TEXTS[language ?? DEFAULT_LANGUAGE];
  const { kind, jobStatus, excerpt } = notification;
  if (kind === 'message') {
    return { title: `${actorName} · ${siteName}`, body: excerpt || texts.photoMessage };
  }
  const jobName = `${jobType && texts.jobTypes[jobType]} · ${siteName}`;
  if (jobStatus === 'approved' || jobStatus === 'returned' || jobStatus === 'cancelled') {
    return {
      title: texts.reviewTitles[jobStatus],
      body: excerpt ? `${jobName}: ${excerpt}` : jobName,
    };
  }
  const count = notificationIds.length;
  return {
    title: texts.formatAssignmentTitle(count),
    body: count === 1 ? jobName : `${jobName} ${texts.formatOtherJobs(count - 1)}`,
  };
}

export function buildMessage(push: DuePush, pushToken: string): ExpoPushMessage {
  const { id, kind, refId } = push.notification;
  return {
    to: pushToken,
    ...buildText(push),
    data: { notificationId: id, kind, refId, count: push.notificationIds.length },
    channelId: 'default',
    sound: 'default',
    priority: 'high',
  };
}
