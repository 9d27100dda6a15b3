import { lt, sql } from 'drizzle-orm';
import { Expo, type ExpoPushMessage, type ExpoPushTicket } from 'expo-server-sdk';
import { offsetNow } from '@/server/database/columns';
import type { Transaction } from '@/server/database/connection';
import { pendingPushes } from '@/server/database/schema/activity';
import { runTransaction } from '@/server/database/transaction';
import { buildMessage } from '@/server/push/build-message';
import { listDuePushes, type DuePush } from '@/server/push/due-pushes';
import { enqueueReceiptCheck, handlePushError, type Recipient } from '@/server/push/push-receipts';
import { enqueueJob } from '@/server/queue/enqueue-job';
import type { Task } from '@/server/queue/task';

/** An older notification is left to the inbox. */
const MAX_PENDING_SECONDS = 3 * 24 * 60 * 60;
const RECHECK_DELAY_SECONDS = 0.5;

type Delivery = {
  readonly push: DuePush;
  readonly recipient: Recipient;
  readonly ticket: ExpoPushTicket;
};

function isRateLimited({ ticket }: Delivery): boolean {
  return ticket.status === 'error' && ticket.details?.error === 'MessageRateExceeded';
}

/** Expo refuses a whole batch for one token of another project, so a refused batch is sent singly. */
async function sendMessages(expo: Expo, messages: ExpoPushMessage[]): Promise<ExpoPushTicket[]> {
  try {
    return messages.length === 0 ? [] : await expo.sendPushNotificationsAsync(messages);
  } catch (error) {
    if (!(error instanceof Error && 'statusCode' in error && error.statusCode === 400)) {
      throw error;
    }
    return messages.length === 1
      ? [{ status: 'error', message: error.message, details: { error: 'DeveloperError' } }]
      : (await Promise.all(messages.map((message) => sendMessages(expo, [message])))).flat();
  }
}

async function deliverPushes(expo: Expo, pushes: readonly DuePush[]): Promise<Delivery[]> {
  const addressed = pushes.flatMap((push) => {
    const { id, orgId, authorized, pushToken } = push.user;
    return authorized && Expo.isExpoPushToken(pushToken)
      ? [{ push, recipient: { id, orgId, pushToken } }]
      : [];
  });
  const tickets = await sendMessages(
    expo,
    addressed.map(({ push, recipient }) => buildMessage(push, recipient.pushToken)),
  );
  return addressed.map((entry, index) => ({ ...entry, ticket: tickets[index] as ExpoPushTicket }));
}

/** Returns null if nothing is due, or if another worker is sending. */
async function sendBatch(transaction: Transaction, expo: Expo): Promise<Delivery[] | null> {
  const { rows } = await transaction.execute(
    sql`select pg_try_advisory_xact_lock(hashtext('mastline pushes')) as "hasLock"`,
  );
  const pushes = rows[0]?.hasLock
    ? await listDuePushes(transaction, Expo.pushNotificationChunkSizeLimit)
    : [];
  if (pushes.length === 0) {
    return null;
  }
  const deliveries = await deliverPushes(expo, pushes);
  const retainedPushes = deliveries.filter(isRateLimited).map(({ push }) => push);
  const finishedIds = pushes
    .filter((push) => !retainedPushes.includes(push))
    .flatMap(({ notificationIds }) => notificationIds);
  await transaction
    .delete(pendingPushes)
    .where(sql`${pendingPushes.notificationId} = any(${sql.param(finishedIds)})`);
  const tickets = deliveries.flatMap(({ ticket, recipient }) =>
    ticket.status === 'ok' ? [{ id: ticket.id, recipient }] : [],
  );
  await enqueueReceiptCheck(transaction, { tickets, checkIndex: 0 });
  return deliveries;
}

/** Sends the pending pushes of all orgs, in batches. */
export const sendPushes: Task = async (context) => {
  const { database, expo } = context;
  await database
    .delete(pendingPushes)
    .where(lt(pendingPushes.queuedAt, offsetNow(-MAX_PENDING_SECONDS)));
  while ((await database.$count(pendingPushes)) > 0) {
    const deliveries = await runTransaction(database, (transaction) =>
      sendBatch(transaction, expo),
    );
    if (deliveries === null) {
      await enqueueJob(database, 'send_pushes', {
        key: 'pending',
        delaySeconds: RECHECK_DELAY_SECONDS,
      });
      return;
    }
    for (const { recipient, ticket } of deliveries) {
      if (ticket.status === 'error') {
        await handlePushError(context, recipient, ticket);
      }
    }
    if (deliveries.some(isRateLimited)) {
      throw new Error('Expo returned MessageRateExceeded.');
    }
  }
};
