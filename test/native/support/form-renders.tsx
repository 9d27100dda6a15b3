import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Touchable } from '@/components/Button/Touchable';
import { Field } from '@/components/Input/Field';
import { ScrollBody } from '@/components/Layout/ScrollBody';
import { ProgressBar } from '@/components/Status/ProgressBar';
import { FormBody } from '@/components/Survey/FormBody';
import { FormFooter } from '@/components/Survey/FormFooter';
import { SurveyFormContext } from '@/context/SurveyFormContext';
import { HMNO_TEMPLATE } from '@/domain/forms/built-in/templates';
import { EMPTY_DRAFT } from '@/domain/forms/draft-state';
import { createI18n } from '@/locales/i18n';
import { SurveyForm } from '@/store/survey-form';

function mockWithSpy(path: string, name: string) {
  return { [name]: jest.fn(jest.requireActual(path)[name]) };
}

jest.mock('@/hooks/useUnits', () => ({ useUnits: () => 'metric' }));
jest.mock('@/components/Text/Icon', () => ({ Icon: () => null }));
jest.mock('@/components/Input/Field', () => mockWithSpy('@/components/Input/Field', 'Field'));
jest.mock('@/components/Button/Touchable', () =>
  mockWithSpy('@/components/Button/Touchable', 'Touchable'),
);
jest.mock('@/components/Layout/ScrollBody', () =>
  mockWithSpy('@/components/Layout/ScrollBody', 'ScrollBody'),
);
jest.mock('@/components/Status/ProgressBar', () =>
  mockWithSpy('@/components/Status/ProgressBar', 'ProgressBar'),
);

/** Renders the longest built-in form at the page of `answerKey`, and resets the render counts. */
export function renderForm(answerKey: string) {
  const values = { mountType: 'strand', plantVoltage: 9 };
  const form = new SurveyForm(HMNO_TEMPLATE, { ...EMPTY_DRAFT, values });
  form.showQuestion(answerKey);
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SurveyFormContext value={{ form, subject: null, deleteInstance: jest.fn() }}>
        <FormBody />
        <FormFooter submitLabel="Submit" onSubmit={jest.fn()} />
      </SurveyFormContext>
    </I18nextProvider>,
  );
  act(() => jest.runOnlyPendingTimers());
  jest.clearAllMocks();
}

export function typeText(label: string, text: string) {
  const input = screen.getAllByLabelText(label).find(({ props }) => props.onChangeText);
  fireEvent.changeText(input!, text);
  act(() => jest.runOnlyPendingTimers());
}

export function getRenders() {
  return {
    fields: jest.mocked(Field).mock.calls.map(([props]) => props.label),
    controls: jest.mocked(Touchable).mock.calls.map(([props]) => props['aria-label']),
    pageCount: jest.mocked(ScrollBody).mock.calls.length,
    progressCount: jest.mocked(ProgressBar).mock.calls.length,
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());
