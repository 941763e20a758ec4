import { fireEvent, render, screen } from '@testing-library/react-native';

import { Touchable } from './touchable';

function pressAt(name, timeStamp, pageY = 0) {
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp,
    nativeEvent: { pageX: 0, pageY },
  });
}

// Each case starts later than the one before, because the previous press is module state.
test.each([
  ['a double tap does not reach a control that appeared under it', 10_000, 'Cancel', 100, 0, 1],
  ['a double tap on one control counts twice', 20_000, 'Export', 100, 0, 2],
  ['a later tap at the same position counts', 30_000, 'Cancel', 400, 0, 2],
  ['a quick tap elsewhere counts', 40_000, 'Cancel', 100, 60, 2],
])('%s', (_title, startMs, secondName, delayMs, distance, expectedPressCount) => {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="Export" onPress={onPress} />
      <Touchable aria-label="Cancel" onPress={onPress} />
    </>,
  );

  pressAt('Export', startMs);
  pressAt(secondName, startMs + delayMs, distance);

  expect(onPress).toHaveBeenCalledTimes(expectedPressCount);
});
