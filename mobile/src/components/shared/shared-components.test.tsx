import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { AccessibilityInfo, BackHandler, Dimensions, Platform, StyleSheet } from 'react-native';

import { renderScreen } from '../../../tests/render-screen';
import { lightTheme, sizes, spacing } from '../../constants/theme';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { Button } from './button';
import { Chip } from './chip';
import { FormScreen } from './form-screen';
import { IconTile } from './icon';
import { ListRow } from './list-row';
import { useOverlays } from './overlay-provider';
import { PlainScreen } from './plain-screen';
import { QueryState } from './query-state';
import { SwitchRow } from './switch-row';
import { Text } from './text';
import { WeekdayPicker } from './weekday-picker';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const renderElement = (element, options) => renderScreen(() => element, options);

test('a loading button cannot fire again', async () => {
  const onPress = jest.fn();
  await renderElement(<Button label="Save" isLoading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test('a press plays the haptic of its platform', async () => {
  jest.clearAllMocks();
  await renderElement(<Button label="Save" onPress={jest.fn()} />);

  await pressButton('Save');

  expect(Platform.OS === 'android' ? performAndroidHapticsAsync : impactAsync).toHaveBeenCalled();
});

test('a press on a switch’s title toggles it', async () => {
  const onChange = jest.fn();
  await renderElement(<SwitchRow title="Messages" value={false} onChange={onChange} />);

  await userEvent.press(screen.getByText('Messages'));

  expect(onChange).toHaveBeenCalledWith(true);
});

test('going offline is announced', async () => {
  const { setOnline } = await renderElement(<FormScreen title="Vehicle" />);

  await setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'You’re offline. Reconnect to make changes.',
  );
});

test.each([
  [316, 45],
  [246, 49],
])('in a row %d points wide, each weekday is %d wide', async (width, expectedWidth) => {
  await renderElement(<WeekdayPicker label="Days" value={[]} onChange={jest.fn()} />);

  fireEvent(screen.getByLabelText('Days'), 'layout', { nativeEvent: { layout: { width } } });

  expect(screen.getByRole('checkbox', { name: 'Monday' })).toHaveStyle({ width: expectedWidth });
});

test('a list row drops its icon when the text size becomes large', async () => {
  const { services } = await renderElement(<ListRow icon="car-outline" title="Vehicle" />);
  expect(screen.UNSAFE_queryByType(IconTile)).not.toBeNull();

  await act(async () => services.textSize.setFontScale(2));

  expect(screen.UNSAFE_queryByType(IconTile)).toBeNull();
});

test('a chip’s label takes a second line when the text size becomes large', async () => {
  const { services } = await renderElement(<Chip label="School" onPress={jest.fn()} />);
  expect(screen.getByText('School')).toHaveProp('numberOfLines', 1);

  await act(async () => services.textSize.setFontScale(2));

  expect(screen.getByText('School')).toHaveProp('numberOfLines', 2);
});

test('a header’s title takes a second line when the text size becomes large', async () => {
  const { services } = await renderElement(<FormScreen title="Report" subtitle="About Jonas" />);
  expect(screen.getByText('Report')).toHaveProp('numberOfLines', 1);

  await act(async () => services.textSize.setFontScale(2));

  expect(screen.getByText('Report')).toHaveProp('numberOfLines', 2);
});

test('a header drops its leading element on a narrow screen', async () => {
  const window = Dimensions.get('window');
  await renderElement(<PlainScreen title="Jonas" headerLeading={<Text>JK</Text>} />);
  expect(screen.getByText('JK')).toBeOnTheScreen();

  await act(async () => Dimensions.set({ window: { ...window, width: 320 } }));
  const leadingElement = screen.queryByText('JK');
  await act(async () => Dimensions.set({ window }));

  expect(leadingElement).toBeNull();
});

describe('a toast', () => {
  async function showFailure() {
    await renderScreen(function Screen() {
      const { showErrorMessage } = useOverlays();
      return <Button label="Call" onPress={() => showErrorMessage('The call didn’t start.')} />;
    });
    await pressButton('Call');
    return screen.getByTestId('toast');
  }

  test('has the error colour for a failure', async () => {
    expect(await showFailure()).toHaveStyle({ backgroundColor: lightTheme.colors.error });
  });

  test('starts under the back button', async () => {
    const { top } = StyleSheet.flatten((await showFailure()).props.style);

    expect(top).toBeGreaterThan(spacing.lg + sizes.touchTarget);
  });
});

describe('QueryState', () => {
  const renderQuery = (query, options) =>
    renderElement(
      <QueryState query={{ error: null, ...query }} empty={<Text>Nothing</Text>}>
        {(names) => <Text>{names.join()}</Text>}
      </QueryState>,
      options,
    );

  test('shows a skeleton before there is data', async () => {
    await renderQuery({});

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('shows the empty state for an empty list', async () => {
    await renderQuery({ data: [] });

    expect(screen.getByText('Nothing')).toBeVisible();
  });

  test('says that the phone is offline instead of loading indefinitely', async () => {
    await renderQuery({}, { isOnline: false });

    expect(screen.getByText('You’re offline')).toBeVisible();
  });

  test('retries a secondary section from its one-line notice', async () => {
    const query = { error: new Error('Timeout'), refetch: jest.fn() };
    await renderElement(<QueryState query={query} failureNotice="No totals" />);

    await pressButton('Try again');

    expect(query.refetch).toHaveBeenCalled();
  });

  test('keeps cached data readable after an error while offline', async () => {
    await renderQuery({ data: ['Maya'], error: new Error('Timeout') }, { isOnline: false });

    expect(screen.getByText('Maya')).toBeVisible();
  });

  test('retries after an error', async () => {
    const refetch = jest.fn();
    await renderQuery({ error: new Error('Timeout'), refetch });

    await pressButton('Try again');

    expect(refetch).toHaveBeenCalled();
  });
});

describe('showConfirmation', () => {
  async function openDialog() {
    const onAnswer = jest.fn();
    await renderScreen(function Screen() {
      const { showConfirmation } = useOverlays();
      const options = { title: 'Leave?', message: 'You can rejoin.', confirmLabel: 'Leave' };
      return <Button label="Open" onPress={() => showConfirmation(options).then(onAnswer)} />;
    });
    await pressButton('Open');
    return onAnswer;
  }

  test.each([
    ['Leave', true],
    ['Cancel', false],
  ])('resolves after "%s" to %s', async (label, expected) => {
    const onAnswer = await openDialog();

    await pressButton(label);

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  test('hides the screen under it from screen readers', async () => {
    await openDialog();

    expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('takes the hardware back button as a refusal', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const onAnswer = await openDialog();
      const [, handleBackPress] = addEventListener.mock.lastCall;

      await act(async () => handleBackPress());

      expect(onAnswer).toHaveBeenCalledWith(false);
    });
  }
});

test.each([
  ['Keep editing', 0],
  ['Discard', 1],
])('after "%s", a form with unsaved input has closed %d times', async (label, expectedCount) => {
  const { goBack } = await renderScreen(function Screen() {
    useDiscardGuard(true);
    return <FormScreen title="Form" />;
  });

  await pressButton('Back');
  await pressButton(label);

  expect(goBack).toHaveBeenCalledTimes(expectedCount);
});
