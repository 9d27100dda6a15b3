import type { SqlValue } from '@/services/device/database';

export function openSqlite(
  path: string,
  hexKey: string,
): { execute(sql: string, params?: readonly SqlValue[]): SqlValue[][]; close(): void };
