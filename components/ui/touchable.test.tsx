import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './touchable';

const onPress = jest.fn();
let timeStamp = 0;

function pressButton(name, { delayMs, pageY = 0 }) {
  timeStamp += delayMs;
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp,
    nativeEvent: { pageX: 0, pageY },
  });
}

beforeEach(() => {
  onPress.mockClear();
  render(
    <>
      <Touchable aria-label="Export" onPress={onPress} />
      <Touchable aria-label="Cancel" onPress={onPress} />
    </>,
  );
  // Long after the previous test's press, which is module state.
  pressButton('Export', { delayMs: 10_000 });
});

test('a double tap does not reach a control that appeared under it', () => {
  pressButton('Cancel', { delayMs: 100 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  ['a quick tap on the same control', 'Export', { delayMs: 100 }],
  ['a later tap at the same position', 'Cancel', { delayMs: 400 }],
  ['a quick tap elsewhere', 'Cancel', { delayMs: 100, pageY: 60 }],
])('%s counts', (_description, name, options) => {
  pressButton(name, options);

  expect(onPress).toHaveBeenCalledTimes(2);
});
