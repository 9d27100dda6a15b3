import { getInput } from '@/test/browser/support/phone';
import type { EntryGroup } from '@/test/screens/support/entry';

export const ASSET_GROUP: EntryGroup = {
  name: 'assets',
  account: 'installer',
  entries: [
    { name: 'site-assets', link: '/site/:auditSite?tab=assets' },
    { name: 'site-install', link: '/site/:installSite' },
    { name: 'asset', link: '/asset/:radio' },
    { name: 'asset-cpe', link: '/asset/:cpe' },
    { name: 'asset-decommission', link: '/asset/:radio', steps: ['Decommission'] },
    { name: 'asset-move', link: '/asset/:radio', steps: ['Move to another site'] },
    { name: 'asset-new', link: '/asset/edit?serial=KR2419X7731' },
    { name: 'asset-replace', link: '/asset/edit?replacesId=:radio' },
    { name: 'asset-search', link: '/asset/search' },
    { name: 'asset-scan', link: '/asset/scan?siteId=:auditSite' },
    { name: 'scan-tool', link: '/asset/edit', steps: ['Scan Serial'], endPath: '/tools/scan' },
    { name: 'wifi', link: '/asset/wifi?id=:cpe' },
    { name: 'wifi-channel', link: '/asset/wifi?id=:cpe', steps: [/^Channel/] },
    { name: 'install-empty', link: '/job/:installJob/install' },
    { name: 'install', link: '/job/:returnedInstallJob/install' },
    {
      name: 'geofence-override',
      link: '/job/:returnedInstallJob/install',
      steps: ['Complete', (page) => getInput(page, 'Override reason').waitFor()],
    },
    { name: 'install-device', link: '/job/:installJob/device' },
    { name: 'audit', link: '/job/:auditJob/audit' },
    { name: 'audit-options', link: '/job/:auditJob/audit', steps: [/^Options for/] },
    { name: 'audit-unchecked', link: '/job/:auditJob/audit', steps: ['Complete'] },
    { name: 'audit-scan', link: '/job/:auditJob/audit-scan' },
    { name: 'audit-results', link: '/job/:submittedAuditJob/audit' },
  ],
};
