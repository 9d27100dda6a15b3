import { ASSET_GROUP } from '@/test/screens/catalogue/installer';
import { ADMIN_GROUP, OFFICE_GROUP } from '@/test/screens/catalogue/office';
import {
  EMPTY_GROUP,
  LONG_NAME_GROUP,
  OFFLINE_GROUP,
  SIGNED_OUT_GROUP,
} from '@/test/screens/catalogue/states';
import { SURVEY_GROUP, TAB_GROUP } from '@/test/screens/catalogue/surveyor';

export const ENTRY_GROUPS = [
  TAB_GROUP,
  SURVEY_GROUP,
  OFFICE_GROUP,
  ASSET_GROUP,
  ADMIN_GROUP,
  EMPTY_GROUP,
  OFFLINE_GROUP,
  LONG_NAME_GROUP,
  SIGNED_OUT_GROUP,
];
