import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { generateCode, hashCode, storeCode } from '@/server/accounts/codes';
import { listAccounts, type Account } from '@/server/auth/accounts';
import type { Queryable } from '@/server/database/connection';
import { orgs } from '@/server/database/schema/orgs';
import { LANGUAGES } from '@/server/http/language';
import { MAIL_TEXTS, type MailKind } from '@/server/mail/mail-texts';
import { isPermanentRejection } from '@/server/mail/mailer';
import { enqueueJob } from '@/server/queue/enqueue-job';
import type { Task } from '@/server/queue/task';

const codeRequestSchema = z.object({
  email: z.string(),
  language: z.enum(LANGUAGES),
  /** Absent for a password reset. */
  inviteeId: z.string().optional(),
});
type CodeRequest = z.infer<typeof codeRequestSchema>;

export function enqueueCode(database: Queryable, request: CodeRequest): Promise<void> {
  return enqueueJob(database, 'send_code', {
    key: request.inviteeId ?? request.email,
    payload: request,
  });
}

function selectMail(
  accounts: readonly Account[],
  inviteeId: string | undefined,
): { user: Account['user']; kind: MailKind } | null {
  if (inviteeId === undefined) {
    return accounts[0] ? { user: accounts[0].user, kind: 'password_reset' } : null;
  }
  const invitee = accounts.find(({ user, passwordHash }) => user.id === inviteeId && !passwordHash);
  const kind = accounts.some(({ passwordHash }) => passwordHash)
    ? 'existing_account'
    : 'invitation';
  return invitee ? { user: invitee.user, kind } : null;
}

/** The code is generated here: the queue never holds it, and an outage uses none of its lifetime. */
export const sendCode: Task = async ({ database, settings, mailer, logger }, payload) => {
  const { email, language, inviteeId } = codeRequestSchema.parse(payload);
  const mail = selectMail(await listAccounts(database, email), inviteeId);
  if (!mail?.user.authorized) {
    return;
  }
  const { user, kind } = mail;
  const code = generateCode();
  if (kind !== 'existing_account') {
    await storeCode(database, user.id, kind, hashCode(settings.TOKEN_SECRET, email, code));
  }
  const [org] = await database
    .select({ name: orgs.name })
    .from(orgs)
    .where(eq(orgs.id, user.orgId));
  try {
    await mailer.sendMail(
      email,
      MAIL_TEXTS[language][kind]({ userName: user.name, orgName: org?.name ?? '', code }),
    );
  } catch (error) {
    if (!isPermanentRejection(error)) {
      throw error;
    }
    logger.warn({ err: error, userId: user.id }, 'the SMTP server rejected a message');
  }
};
