import '@test/nativeMocks';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { createFakeServices } from '@test/fakeServices';
import { createMemoryStorage } from '@test/memoryStorage';
import { advanceTime, enterText, pressElements, selectOption, skipTime } from '@test/nativeDriver';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, Platform, TextInput, UIManager } from 'react-native';

import { useActions } from '@/context/appContext';
import { AppProvider } from '@/context/AppProvider';
import { useFocusGuard } from '@/hooks/guards';

import { Button } from './Button';
import { LoadingState } from './EmptyState';
import { OverlayHost } from './OverlayHost';
import { Screen } from './Screen';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';
import { Input } from './TextField';
import { useDiscardPrompt } from './useDiscardPrompt';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();
const getRouteName = () => navigation.getCurrentRoute()?.name;

/** Renders element in the screen Top, above a screen Bottom that shows a LoadingState. */
async function renderInStack(element: ReactElement): Promise<void> {
  render(
    <AppProvider services={createFakeServices(createMemoryStorage({}))}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Bottom' }, { name: 'Top' }] }}
      >
        <OverlayHost>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Bottom">{() => <LoadingState />}</Stack.Screen>
            <Stack.Screen name="Top">{() => <Screen title="Top">{element}</Screen>}</Stack.Screen>
          </Stack.Navigator>
        </OverlayHost>
      </NavigationContainer>
    </AppProvider>,
  );
  await advanceTime(0);
}

test.each([
  [true, 0, 1],
  [true, 299, 1],
  [true, 300, 2],
  [true, -1, 2],
  [false, 0, 2],
])(
  'with ignoresDoubleTap %s, two presses %i ms apart count as %i',
  async (ignoresDoubleTap, gapMs, expectedCount) => {
    const onPress = jest.fn();
    render(
      <Button testID="goal" label="Goal" ignoresDoubleTap={ignoresDoubleTap} onPress={onPress} />,
    );
    await pressElements('goal');
    skipTime(gapMs / 1000);
    await pressElements('goal');

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

describe('useDiscardPrompt', () => {
  const saveForm = jest.fn();

  function Editor({ isDirty }: { isDirty: boolean }) {
    const leaveScreen = useDiscardPrompt(isDirty);
    const runIfFocused = useFocusGuard();
    const saveAndLeave = () =>
      runIfFocused(() => {
        saveForm();
        leaveScreen();
      });
    return (
      <Button testID="save-twice" label="Save" onPress={() => [saveAndLeave(), saveAndLeave()]} />
    );
  }

  test('leaves an unchanged form without asking', async () => {
    await renderInStack(<Editor isDirty={false} />);
    await pressElements('header-back');
    expect(getRouteName()).toBe('Bottom');
  });

  test('leaves a changed form only after Discard', async () => {
    await renderInStack(<Editor isDirty />);
    await pressElements('header-back', 'dialog-cancel');
    expect(getRouteName()).toBe('Top');
    await pressElements('header-back', 'dialog-confirm');
    expect(getRouteName()).toBe('Bottom');
  });

  test('saves once and leaves without asking', async () => {
    await renderInStack(<Editor isDirty />);
    await pressElements('save-twice');
    expect(saveForm).toHaveBeenCalledTimes(1);
    expect(getRouteName()).toBe('Bottom');
    expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  });
});

describe('a form in a sheet', () => {
  const options = [
    { value: 1, label: 'One' },
    { value: 2, label: 'Two' },
  ];

  function FormSheet() {
    const [text, setText] = useState('');
    const [count, setCount] = useState(1);
    return (
      <Sheet title="Form" hasUnsavedInput={text !== ''}>
        <Input testID="name-input" label="Name" value={text} onChangeText={setText} />
        <SelectField
          testID="count-picker"
          label="Periods"
          value={count}
          options={options}
          onChange={setCount}
        />
      </Sheet>
    );
  }

  function OpenButton() {
    const { openOverlay } = useActions();
    return <Button testID="open" label="Open" onPress={() => openOverlay(<FormSheet />)} />;
  }

  beforeEach(async () => {
    await renderInStack(<OpenButton />);
    await pressElements('open');
    await enterText('name-input', 'Zoë');
  });

  test('keeps its input until Discard', async () => {
    await pressElements('backdrop', 'close-sheet', 'dialog-cancel');
    expect(screen.getByTestId('name-input')).toHaveDisplayValue('Zoë');
    await pressElements('close-sheet', 'dialog-confirm');
    expect(screen.queryByTestId('close-sheet')).toBeNull();
  });

  test('keeps its input while a labelled button opens a picker', async () => {
    await selectOption('count-picker', 'Two');
    expect(screen.getByRole('button', { name: 'Periods · Two' })).toBeVisible();
    expect(screen.getByTestId('name-input')).toHaveDisplayValue('Zoë');
    expect(UIManager.dispatchViewManagerCommand).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  });
});

test('a numeric input selects its text on every focus and labels the number pad button', async () => {
  await renderInStack(<Input label="Number" inputMode="numeric" returnKeyType="next" value="20" />);
  const input = screen.getByLabelText('Number');
  for (const eventName of ['focus', 'blur', 'focus']) fireEvent(input, eventName);

  expect(jest.mocked(TextInput.prototype.setSelection).mock.calls).toEqual([
    [0, 2],
    [0, 2],
  ]);
  expect(input.props).toMatchObject({
    selectTextOnFocus: false,
    inputAccessoryViewButtonLabel: 'Next',
  });
});

test('a spinner animates only while its screen is focused', async () => {
  await renderInStack(<></>);
  expect(screen.UNSAFE_getByType(ActivityIndicator).props.animating).toBe(false);
  await pressElements('header-back');
  expect(screen.UNSAFE_getByType(ActivityIndicator).props.animating).toBe(true);
});
