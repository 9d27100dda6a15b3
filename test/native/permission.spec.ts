import { createPermission } from '@/services/device/native/permission';
import { DENIED, GRANTED, UNDETERMINED } from '@/test/native/support/permission-responses';

it('reads the status without prompting', async () => {
  const prompt = jest.fn();
  expect(await createPermission(async () => UNDETERMINED, prompt).getStatus()).toBe('undetermined');
  expect(prompt).not.toHaveBeenCalled();
});

it('does not request a permission that is granted', async () => {
  const prompt = jest.fn();
  expect(await createPermission(async () => GRANTED, prompt).request()).toBe('granted');
  expect(prompt).not.toHaveBeenCalled();
});

it.each([GRANTED, DENIED])('returns the answer $status from the prompt', async (answer) => {
  const permission = createPermission(
    async () => UNDETERMINED,
    async () => answer,
  );
  expect(await permission.request()).toBe(answer.status);
});
