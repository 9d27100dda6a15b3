import type { TaggedRecord } from '@/domain/records/entities';

/** The screen on which a record is shown and can be corrected. */
export function getRecordRoute({ entity, record }: TaggedRecord): string {
  switch (entity) {
    case 'org':
      return '/admin/organization';
    case 'user':
      return `/admin/people/${record.id}`;
    case 'formTemplate':
      return '/admin/forms';
    case 'site':
    case 'asset':
    case 'violation':
    case 'photo':
      return `/${entity}/${record.id}`;
    case 'candidate':
      return `/candidate/edit?siteId=${record.siteId}&id=${record.id}`;
    case 'job':
      return `/site/${record.siteId}?jobId=${record.id}`;
    case 'surveyResponse':
      return `/survey/${record.id}`;
    case 'wifiDetail':
    case 'jobAsset':
      return `/asset/${record.assetId}`;
    case 'message':
      return `/site/${record.siteId}?tab=messages`;
    case 'notification':
    case 'history':
      return '/inbox';
  }
}
