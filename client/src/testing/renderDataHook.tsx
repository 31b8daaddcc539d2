import './configureRendering';

import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { DataProviders } from '../providers/DataProviders';
import { LanguageProvider } from '../providers/LanguageProvider';
import type { TestPhone } from './testPhone';

/** Renders `useTestedHook` over the running services of `phone`, without the app's UI. */
export function renderDataHook<Result, Props>(
  phone: TestPhone,
  useTestedHook: (props: Props) => Result,
  initialProps?: Props,
) {
  const services = phone.getServices();
  const TestProviders = ({ children }: { children: ReactNode }) => (
    <DataProviders services={services}>
      <LanguageProvider language="en">{children}</LanguageProvider>
    </DataProviders>
  );
  return renderHook(useTestedHook, { wrapper: TestProviders, initialProps });
}
