import { expect, it, vi } from 'vitest';
import { UnitOfWork } from '@/domain/sync/unit-of-work';
import { createMemoryOrg } from '@/test/support/memory-org';
import { MemoryRecords } from '@/test/support/memory-records';

function createUnitOfWork() {
  const storage = new MemoryRecords();
  const { org, admin, surveyor } = createMemoryOrg(storage);
  const loadRecords = vi.fn(storage.createSource(org.id).loadRecords);
  return { records: new UnitOfWork(org.id, { loadRecords }), loadRecords, admin, surveyor };
}

it('loads a record that a step reads', async () => {
  const { records, admin } = createUnitOfWork();
  expect(await records.runStep(() => records.getRecord('user', admin.id))).toEqual(admin);
});

it('undoes the changes of a step before it runs again', async () => {
  const { records, admin, surveyor } = createUnitOfWork();
  await records.runStep(() => {
    const user = records.getRecord('user', admin.id);
    records.putRecord('user', { ...user, name: `${user.name} Jr.` });
    records.getRecord('user', surveyor.id);
  });
  expect(records.peekRecord('user', admin.id).name).toBe('admin Jr.');
});

it('loads the lookups of assertLoaded with one call to the source', async () => {
  const { records, loadRecords, admin, surveyor } = createUnitOfWork();
  const ids = [admin.id, surveyor.id];
  await records.runStep(() => {
    records.assertLoaded(ids.map((value) => ({ entity: 'user', field: 'id', value })));
    ids.forEach((id) => records.getRecord('user', id));
  });
  expect(loadRecords).toHaveBeenCalledOnce();
});

it('throws when a record that is not loaded is read outside a step', () => {
  const { records, admin } = createUnitOfWork();
  expect(() => records.getRecord('user', admin.id)).toThrow('outside UnitOfWork.runStep');
});

it('lists a record that changed twice with its first and last versions', async () => {
  const { records, admin } = createUnitOfWork();
  await records.findRecord('user', admin.id);
  records.putRecord('user', { ...admin, name: 'Second' });
  records.putRecord('user', { ...admin, name: 'Third' });
  expect(records.listChanges()).toMatchObject([{ previous: admin, record: { name: 'Third' } }]);
});
