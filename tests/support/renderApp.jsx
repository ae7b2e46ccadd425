// expo-router must load before its testing library, which otherwise drops incoming links.
import 'expo-router';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { STORAGE_KEY_PREFIX } from '@/lib/storage/storedValue';
import { ServicesContext } from '@/providers/ServicesContext';
import { createFakeAccessibility } from '../../dev/fakes/accessibility';
import { createFakeAlertsSource } from '../../dev/fakes/alertsSource';
import { createFakeFiles } from '../../dev/fakes/files';
import { createFakeNetwork } from '../../dev/fakes/network';
import { createFakeSpeech } from '../../dev/fakes/speech';
import { createStorageEntries } from './records';

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the real router and stores over the current storage. Returns the fake services. */
async function launchApp({
  path = '/',
  alertsScenario,
  isOnline,
  voices,
  fontScale,
  serviceOverrides,
  onRender,
} = {}) {
  const services = {
    accessibility: createFakeAccessibility(fontScale),
    alertsSource: createFakeAlertsSource(alertsScenario),
    files: createFakeFiles(),
    network: createFakeNetwork(isOnline),
    speech: createFakeSpeech(voices),
    ...serviceOverrides,
  };
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <Profiler id="app" onRender={onRender}>
          {children}
        </Profiler>
      </ServicesContext>
    ),
  });
  await advanceTime(); // Storage loads.
  await advanceTime(); // The first screen's requests complete.
  return services;
}

/** Stores `options.records` for an onboarded user in GB, then launches the app. */
export async function renderApp(options = {}) {
  await AsyncStorage.multiSet(createStorageEntries(options));
  return launchApp(options);
}

export async function restartApp(options) {
  await advanceTime();
  screen.unmount();
  return launchApp(options);
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Has an effect under the Android preset only. */
export async function pressHardwareBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

export async function changeAppState(appState) {
  act(() => DeviceEventEmitter.emit('appState:change', appState));
  await advanceTime();
}

export async function readStoredState(storeName) {
  return JSON.parse(await AsyncStorage.getItem(STORAGE_KEY_PREFIX + storeName))?.state;
}
