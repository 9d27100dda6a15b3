import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { I18nextProvider } from 'react-i18next';
import { SaveFailureBanner, SaveIndicator } from '@/components/screens/Survey/SaveStatus';
import { EMPTY_DRAFT } from '@/domain/forms/draft-state';
import { createI18n } from '@/locales/i18n';
import { DraftSaver } from '@/services/surveys/draft-saver';

it('shows a failed autosave until a retry stores the draft', async () => {
  const saver = new DraftSaver(jest.fn().mockRejectedValueOnce(new Error('SQLITE_FULL')));
  const i18n = createI18n('en');
  renderRouter({
    index: () => (
      <I18nextProvider i18n={i18n}>
        <SaveIndicator saver={saver} />
        <SaveFailureBanner saver={saver} />
      </I18nextProvider>
    ),
  });

  await act(async () => saver.scheduleSave(EMPTY_DRAFT));
  expect(screen.getByText("Your last answers aren't saved")).toBeTruthy();

  await act(async () => fireEvent.press(screen.getByText('Try again')));
  expect(screen.getByText('Draft saved')).toBeTruthy();
  expect(screen.queryByText("Your last answers aren't saved")).toBeNull();
});
