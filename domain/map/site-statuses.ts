import type { Cluster, PinRange } from '@/domain/map/cluster-pins';
import type { MapPin } from '@/domain/map/map-pin';
import type { PinIndex } from '@/domain/map/pin-index';
import { JOB_STATUSES, type JobStatus } from '@/domain/records/job';

/** `prefixCounts[position]` is the number of sites with `status` before `position`. */
type StatusTotals = { readonly status: JobStatus; readonly prefixCounts: Uint32Array };

const totalsByIndex = new WeakMap<PinIndex<MapPin>, StatusTotals[]>();

function buildTotals(index: PinIndex<MapPin>, status: JobStatus): StatusTotals {
  const prefixCounts = new Uint32Array(index.pins.length + 1);
  let count = 0;
  for (let position = 0; position < index.pins.length; position += 1) {
    count += Number(index.getPin(position).variant === status);
    prefixCounts[position + 1] = count;
  }
  return { status, prefixCounts };
}

function getTotals(index: PinIndex<MapPin>): StatusTotals[] {
  // An index holds the pins of one layer.
  const statuses = index.pins[0]?.layer === 'site' ? JOB_STATUSES : [];
  const totals = totalsByIndex.get(index) ?? statuses.map((status) => buildTotals(index, status));
  totalsByIndex.set(index, totals);
  return totals;
}

/** The sites of `cluster` by job status. The cost does not grow with their number. */
export function countSiteStatuses(cluster: Cluster<MapPin>): Partial<Record<JobStatus, number>> {
  const counts: Partial<Record<JobStatus, number>> = {};
  for (let range: PinRange<MapPin> | null = cluster.firstRange; range; range = range.next) {
    for (const { status, prefixCounts } of getTotals(range.index)) {
      const count = (prefixCounts[range.end] ?? 0) - (prefixCounts[range.start] ?? 0);
      if (count > 0) {
        counts[status] = (counts[status] ?? 0) + count;
      }
    }
  }
  return counts;
}
