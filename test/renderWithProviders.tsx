// Renders a component under the providers that App.tsx supplies, with fake services.
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { UiProvider } from '@/components/UiProvider';
import { ServicesContext } from '@/services/ServicesContext';
import type { ColorScheme } from '@/ui/palettes';

import { createFakeServices, type FakeServices } from './fakes/createFakeServices';

interface RenderOptions {
  services?: FakeServices;
  colorScheme?: ColorScheme;
}

export async function renderWithProviders(
  element: ReactElement,
  { services = createFakeServices(), colorScheme = 'light' }: RenderOptions = {},
) {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <ServicesContext value={services}>
        <UiProvider colorScheme={colorScheme}>{children}</UiProvider>
      </ServicesContext>
    );
  }

  const result = await render(element, { wrapper: Providers });
  return { ...result, services };
}
