import { randomUUID } from 'node:crypto';
import type { ExpoPushErrorReceipt } from 'expo-server-sdk';
import { z } from 'zod';
import type { Queryable } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import { enqueueJob } from '@/server/queue/enqueue-job';
import type { Task, TaskContext } from '@/server/queue/task';
import { clearPushToken } from '@/server/records/write-records';

/** The delay before each check. Most receipts are ready in seconds, and Expo keeps them for a day. */
const CHECK_DELAYS_SECONDS = [30, 15 * 60, 6 * 60 * 60];

const recipientSchema = z.object({ id: z.string(), orgId: z.string(), pushToken: z.string() });
export type Recipient = z.infer<typeof recipientSchema>;

const receiptCheckSchema = z.object({
  tickets: z.array(z.object({ id: z.string(), recipient: recipientSchema })),
  checkIndex: z.number(),
});

export async function enqueueReceiptCheck(
  database: Queryable,
  payload: z.infer<typeof receiptCheckSchema>,
): Promise<void> {
  const delaySeconds = CHECK_DELAYS_SECONDS[payload.checkIndex];
  if (payload.tickets.length > 0 && delaySeconds !== undefined) {
    await enqueueJob(database, 'check_push_receipts', { key: randomUUID(), payload, delaySeconds });
  }
}

/** Handles the error in a ticket or a receipt. Its `message` holds the push token, and is not logged. */
export async function handlePushError(
  { database, logger }: TaskContext,
  recipient: Recipient,
  { details }: ExpoPushErrorReceipt,
): Promise<void> {
  if (details?.error === 'DeviceNotRegistered') {
    await runTransaction(database, (transaction) =>
      clearPushToken(transaction, recipient, recipient.pushToken),
    );
  } else {
    logger.warn({ userId: recipient.id, code: details?.error }, 'push message not delivered');
  }
}

export const checkPushReceipts: Task = async (context, payload) => {
  const { tickets, checkIndex } = receiptCheckSchema.parse(payload);
  const receipts = await context.expo.getPushNotificationReceiptsAsync(tickets.map(({ id }) => id));
  for (const { id, recipient } of tickets) {
    if (receipts[id]?.status === 'error') {
      await handlePushError(context, recipient, receipts[id]);
    }
  }
  await enqueueReceiptCheck(context.database, {
    tickets: tickets.filter(({ id }) => !receipts[id]),
    checkIndex: checkIndex + 1,
  });
};
