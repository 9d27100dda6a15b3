import { LRUCache } from 'lru-cache';
import type { FormTemplate } from '@/domain/records/form-template';
import type { Queryable } from '@/server/database/connection';
import { queryPrepared } from '@/server/database/prepared-statement';
import { RECORD_SQL } from '@/server/records/record-sql';

const MAX_CHARACTER_COUNT = 2_000_000;

/** The cache key of the row with the alias `stored`. It holds the stamp, so no entry is ever stale. */
export const TEMPLATE_KEY = `stored.id || '/' || stored.stamp`;

const SELECT_TEMPLATE = `select ${RECORD_SQL.formTemplate.json} as json
  from form_templates stored where id = split_part($1, '/', 1)::uuid`;

const templates = new LRUCache<string, FormTemplate>({ maxSize: MAX_CHARACTER_COUNT });

/** Cached, because reading a template takes longer than validating a survey with it. */
export async function loadTemplate(database: Queryable, key: string): Promise<FormTemplate> {
  const cachedTemplate = templates.get(key);
  if (cachedTemplate) {
    return cachedTemplate;
  }
  const [row] = await queryPrepared<{ json: string }>(database, SELECT_TEMPLATE, [key]);
  if (!row) {
    throw new Error(`No template has the key ${key}.`);
  }
  const template: FormTemplate = JSON.parse(row.json);
  templates.set(key, template, { size: row.json.length });
  return template;
}
