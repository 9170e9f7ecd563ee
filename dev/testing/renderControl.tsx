import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from '../../src/features/localization/i18n';
import { ServicesContext } from '../../src/shared/services/ServicesContext';
import { ThemeProvider } from '../../src/shared/theme/ThemeProvider';
import { ContentVisibilityContext } from '../../src/shared/ui/ContentVisibilityContext';
import { ToastProvider } from '../../src/shared/ui/toast/ToastProvider';
import { createFakeServices } from '../fakes/createFakeServices';

/** Renders `element` with the providers that shared controls need, and without the store. */
export function renderControl(element: ReactElement) {
  const services = createFakeServices();
  const buildTree = (isContentVisible: boolean) => (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider>
          <ContentVisibilityContext value={isContentVisible}>
            <ToastProvider>{element}</ToastProvider>
          </ContentVisibilityContext>
        </ThemeProvider>
      </I18nextProvider>
    </ServicesContext>
  );
  const { rerender } = render(buildTree(true));

  return {
    services,
    setContentVisible: (isVisible: boolean) => rerender(buildTree(isVisible)),
    setDisplaySettings: (changes: Parameters<typeof services.display.setSettings>[0]) =>
      act(() => services.display.setSettings(changes)),
  };
}
