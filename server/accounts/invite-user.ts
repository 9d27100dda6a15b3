import type { z } from 'zod';
import type { inviteSchema } from '@/domain/accounts/requests';
import type { Actor, User } from '@/domain/records/user';
import type { RuleContext } from '@/domain/rules/rule';
import { applyGroup } from '@/domain/sync/apply-group';
import { buildUpdate } from '@/domain/sync/write';
import { createEmailTakenError, putNewUser } from '@/server/accounts/add-user';
import { listAccounts } from '@/server/auth/accounts';
import type { Database } from '@/server/database/connection';
import { runTransaction } from '@/server/database/transaction';
import { ApiError } from '@/server/http/api-error';
import type { Language } from '@/server/http/language';
import { enqueueCode } from '@/server/mail/send-code';
import { writeRecords } from '@/server/records/write-records';

type Invitation = z.infer<typeof inviteSchema>;

async function updateInvitee(
  context: RuleContext,
  invitee: User,
  { name, role }: Invitation,
): Promise<User> {
  const fields = { name, role, authorized: true };
  const failure = await applyGroup(
    [{ ...buildUpdate('user', invitee, fields), updatedAt: context.now }],
    context,
  );
  if (failure) {
    throw new ApiError('invalid', failure.error.message);
  }
  return { ...invitee, ...fields, updatedAt: context.now };
}

/** Creates a user without a password, or updates one who has not accepted yet, and mails a code. */
export function inviteUser(
  database: Database,
  actor: Actor,
  invitation: Invitation,
  language: Language,
): Promise<User> {
  const { email } = invitation;
  const { orgId } = actor;
  return runTransaction(database, async (transaction) => {
    const invitee = await writeRecords(transaction, orgId, async (context) => {
      const account = (await listAccounts(transaction, email)).find(
        ({ user }) => user.orgId === orgId,
      );
      if (account?.passwordHash) {
        throw createEmailTakenError(email);
      }
      return account
        ? updateInvitee({ ...context, actor }, account.user, invitation)
        : putNewUser(context, { ...invitation, orgId, authorized: true });
    });
    await enqueueCode(transaction, { email, language, inviteeId: invitee.id });
    return invitee;
  });
}
