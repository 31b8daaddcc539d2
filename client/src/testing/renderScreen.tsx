import './configureRendering';

import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { UiProviders } from '../components/layout/UiProviders';
import { DataProviders } from '../providers/DataProviders';
import { LanguageProvider } from '../providers/LanguageProvider';
import { ThemeProvider } from '../providers/ThemeProvider';
import { Stack } from '../routes/stack';
import { useStackOptions } from '../routes/useScreenOptions';
import { flushRendering } from './screenActions';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from './testPhone';

export const PREVIOUS_SCREEN_TITLE = 'Previous screen';

function TestStack({ component }: { component: ComponentType }) {
  return (
    <NavigationContainer
      initialState={{ routes: [{ name: PREVIOUS_SCREEN_TITLE }, { name: 'Tested screen' }] }}
    >
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name={PREVIOUS_SCREEN_TITLE}>{() => null}</Stack.Screen>
        <Stack.Screen name="Tested screen" component={component} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Renders `component` inside the app's providers, as the second screen of a stack. */
export async function renderScreen(
  component: ComponentType,
  options: TestPhoneOptions = {},
): Promise<TestPhone> {
  const phone = createTestPhone(options);
  const services = phone.startServices();
  await phone.waitUntilIdle();
  render(
    <DataProviders services={services}>
      <ThemeProvider theme="light">
        <LanguageProvider language={options.language ?? 'en'}>
          <UiProviders>
            <TestStack component={component} />
          </UiProviders>
        </LanguageProvider>
      </ThemeProvider>
    </DataProviders>,
  );
  await flushRendering();
  return phone;
}
