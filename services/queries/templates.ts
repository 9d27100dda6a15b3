import { desc, eq } from 'drizzle-orm';
import type { FormTemplate } from '@/domain/records/form-template';
import type { JobType } from '@/domain/records/job';
import type { Db } from '@/services/database/local-database';
import { formTemplates } from '@/services/database/record-tables';

export async function findLatestTemplate(db: Db, type: JobType): Promise<FormTemplate | null> {
  const [row] = await db
    .select({ template: formTemplates.data })
    .from(formTemplates)
    .where(eq(formTemplates.type, type))
    .orderBy(desc(formTemplates.version))
    .limit(1);
  return row?.template ?? null;
}
