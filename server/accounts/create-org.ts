import { randomUUID } from 'node:crypto';
import { BUILT_IN_TEMPLATES } from '@/domain/forms/built-in/templates';
import { formTemplateSchema } from '@/domain/records/form-template';
import { orgSchema, type Org } from '@/domain/records/org';
import type { Database } from '@/server/database/connection';
import { orgClocks } from '@/server/database/schema/orgs';
import { runTransaction } from '@/server/database/transaction';
import { parseInput } from '@/server/http/parse-input';
import { writeRecords } from '@/server/records/write-records';

/** Creates an org with the built-in form templates. */
export function createOrg(database: Database, name: string): Promise<Org> {
  const orgId = randomUUID();
  return runTransaction(database, async (transaction) => {
    await transaction.insert(orgClocks).values({ orgId });
    return writeRecords(transaction, orgId, async ({ records, now, createId }) => {
      const baseFields = { orgId, createdAt: now, updatedAt: now };
      const org = parseInput(orgSchema, { ...baseFields, id: orgId, name });
      records.putRecord('org', org);
      for (const template of BUILT_IN_TEMPLATES) {
        records.putRecord(
          'formTemplate',
          formTemplateSchema.parse({ ...template, ...baseFields, id: createId() }),
        );
      }
      return org;
    });
  });
}
