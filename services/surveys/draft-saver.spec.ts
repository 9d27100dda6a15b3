import { expect, it, vi } from 'vitest';
import { EMPTY_DRAFT, setAnswer } from '@/domain/forms/draft-state';
import { DraftSaver } from '@/services/surveys/draft-saver';

const buildDraft = (note: string) => setAnswer(EMPTY_DRAFT, 'note', note);

it('writes the changes made during a save together, after it', async () => {
  let finishFirstWrite = () => {};
  const firstWrite = new Promise<void>((resolve) => (finishFirstWrite = resolve));
  const writeDraft = vi.fn().mockReturnValueOnce(firstWrite);
  const saver = new DraftSaver(writeDraft);
  saver.scheduleSave(buildDraft('a'));
  await vi.waitFor(() => expect(writeDraft).toHaveBeenCalled());

  saver.scheduleSave(buildDraft('ab'));
  saver.scheduleSave(buildDraft('abc'));
  finishFirstWrite();
  await saver.flushChanges();

  expect(writeDraft.mock.calls).toEqual([[buildDraft('a')], [buildDraft('abc')]]);
});

it('rejects a flush while the draft cannot be written', async () => {
  const saver = new DraftSaver(vi.fn().mockRejectedValue(new Error('SQLITE_FULL')));

  saver.scheduleSave(buildDraft('a'));

  await expect(saver.flushChanges()).rejects.toThrow('SQLITE_FULL');
  expect(saver.status.getState()).toBe('failed');
});
