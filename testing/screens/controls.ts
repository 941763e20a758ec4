import { fireEvent, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { advanceTime, runAction } from './clock';

const SHEET_ANIMATION_MS = 500;

export const testOnAndroid = Platform.OS === 'android' ? test : () => {};

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function getCheckbox(name) {
  return screen.getByRole('checkbox', { name });
}

export function queryHeading(name) {
  return screen.queryByRole('heading', { name });
}

async function pressElement(element) {
  expect(element).toBeEnabled();
  await runAction(() => fireEvent.press(element));
}

export function pressButton(name) {
  return pressElement(getButton(name));
}

export function selectRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name) {
  return pressElement(getCheckbox(name));
}

export function longPressButton(name) {
  return runAction(() => fireEvent(getButton(name), 'longPress'));
}

export function enterText(label, text) {
  return runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

/** Sends the native event of the platform's picker: a wheel on iOS, a dialog on Android. */
export async function pickOption(label, optionLabel) {
  if (Platform.OS === 'ios') await pressButton(label);
  const picker = screen.getByLabelText(label);
  const index = picker.props.items.findIndex((item) => item.label === optionLabel);
  await runAction(() =>
    Platform.OS === 'ios'
      ? fireEvent(picker, 'change', {
          nativeEvent: { newIndex: index, newValue: picker.props.items[index].value },
        })
      : fireEvent(picker, 'select', { nativeEvent: { position: index } }),
  );
}

export function waitForSheetAnimation() {
  return advanceTime(SHEET_ANIMATION_MS);
}

export async function closeSheet() {
  await waitForSheetAnimation();
  await pressButton('Close');
  await waitForSheetAnimation();
}

export function pressAndroidBack() {
  return runAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

/** Tells the listeners of the preset's `AppState` mock that the app is active again. */
export function returnToForeground() {
  const subscriptions = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  return runAction(() => subscriptions.forEach(([, listener]) => listener('active')));
}
