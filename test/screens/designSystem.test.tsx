import { fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import '@/locales/i18n';

import { Button } from '@/components/ui/Button';
import { FormNumberField } from '@/components/ui/form/FormNumberField';
import { ReasonLine } from '@/components/ui/ReasonLine';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { ToastHost } from '@/components/ui/ToastHost';
import { hideToast, showToast } from '@/store/toastStore';
import { pressButton } from '@test/support/pressControls';
import { advanceTime } from '@test/support/renderApp';

const REASON = {
  code: 'unknown.code',
  ruleId: 'planning.matchWindow',
  values: {},
  overrideKey: 'window',
};

async function renderComponent(element: ReactElement) {
  const routes = { index: () => <Text>Home</Text>, part: () => element, 'rules/[id]': () => null };
  const view = await renderRouter(routes, { initialUrl: '/part' });
  return { getPathname: () => view.getPathname() };
}

function RepsForm() {
  const form = useForm({ defaultValues: { reps: '' }, mode: 'onChange' });
  return (
    <FormNumberField control={form.control} name="reps" label="Reps" min={1} max={50} isInteger />
  );
}

beforeEach(hideToast);

test('a loading button ignores a second press', async () => {
  const onPress = jest.fn();
  await renderComponent(<Button label="Save" isLoading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});

test('the back button opens the home screen after a cold deep link', async () => {
  await renderComponent(<ScreenHeader navigation="back" title="Rule" />);

  await pressButton('Back');

  expect(await screen.findByText('Home')).toBeOnTheScreen();
});

test.each(['0', '51', '2,5', 'five'])(
  'a whole-number field refuses "%s" and names its range',
  async (text) => {
    await renderComponent(<RepsForm />);

    await fireEvent.changeText(screen.getByLabelText('Reps'), text);

    expect(await screen.findByText('Enter a whole number from 1 to 50.')).toBeOnTheScreen();
  },
);

test("Override passes the reason's key", async () => {
  const onOverride = jest.fn();
  await renderComponent(<ReasonLine reason={REASON} onOverride={onOverride} />);

  await pressButton('Override');

  expect(onOverride).toHaveBeenCalledWith('window');
});

test('a reason without an override key has no Override', async () => {
  await renderComponent(
    <ReasonLine reason={{ ...REASON, overrideKey: null }} onOverride={jest.fn()} />,
  );

  expect(screen.queryByRole('button', { name: 'Override' })).toBeNull();
});

test('a reason opens its rule', async () => {
  const { getPathname } = await renderComponent(<ReasonLine reason={REASON} />);

  await fireEvent.press(screen.getByRole('link'));

  expect(getPathname()).toBe('/rules/planning.matchWindow');
});

test('a reason with an unknown code shows a general sentence', async () => {
  await renderComponent(<ReasonLine reason={REASON} />);

  expect(screen.getByText('Adjusted by a coaching rule.')).toBeOnTheScreen();
});

test("a toast's Undo calls its handler", async () => {
  const onUndo = jest.fn();
  showToast({ message: 'Set removed.', onUndo });
  await renderComponent(<ToastHost />);

  await pressButton('Undo');

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a toast hides after its timeout', async () => {
  showToast({ message: 'Saved.' });
  await renderComponent(<ToastHost />);

  await advanceTime(3500);

  expect(screen.queryByText('Saved.')).toBeNull();
});
