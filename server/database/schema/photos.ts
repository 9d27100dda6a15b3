import { check, doublePrecision, index, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { PHOTO_CATEGORIES, PHOTO_PARENT_TYPES, PHOTO_SOURCES } from '@/domain/records/photo';
import { createStampIndex, instant, isPosition, recordColumns } from '@/server/database/columns';
import { users } from '@/server/database/schema/orgs';

export const photoParentType = pgEnum('photo_parent_type', PHOTO_PARENT_TYPES);
export const photoCategory = pgEnum('photo_category', PHOTO_CATEGORIES);
export const photoSource = pgEnum('photo_source', PHOTO_SOURCES);

export const photos = pgTable(
  'photos',
  {
    ...recordColumns,
    parentType: photoParentType().notNull(),
    parentId: uuid().notNull(),
    fieldKey: text(),
    fileId: uuid().notNull(),
    remoteUrl: text(),
    caption: text().notNull(),
    category: photoCategory().notNull(),
    source: photoSource().notNull(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    takenAt: instant().notNull(),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    voidReason: text(),
    deletedAt: instant(),
  },
  (table) => [
    createStampIndex(table, 'photos'),
    index('photos_parent_index').on(table.parentId),
    index('photos_file_index').on(table.fileId),
    check('photos_position', isPosition(table.lat, table.lng)),
  ],
);
