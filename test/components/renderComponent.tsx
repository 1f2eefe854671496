import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../src/presentation/i18n';

const i18n = createI18n('en');

function EnglishProvider({ children }: PropsWithChildren) {
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

export function renderComponent(element: ReactElement) {
  return render(element, { wrapper: EnglishProvider });
}
