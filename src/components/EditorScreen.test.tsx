import { zodResolver } from '@hookform/resolvers/zod';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useEditor } from '@/hooks/useEditor';
import { renderWithProviders } from '@test/renderWithProviders';

import { EditorScreen } from './EditorScreen';
import { FormTextField } from './FormTextField';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function NameEditor({ saveName }: { saveName: jest.Mock }) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: z.string().min(1) })),
    defaultValues: { name: '' },
  });
  const editor = useEditor({ isDirty: formState.isDirty });
  const submitForm = handleSubmit(async ({ name }) => {
    await saveName(name);
    editor.finish();
  });
  return (
    <EditorScreen editor={editor} title="Edit name" onSave={submitForm}>
      <FormTextField control={control} name="name" label="Name" />
    </EditorScreen>
  );
}

async function renderEditor({ name = 'Marta', saveName = jest.fn() } = {}) {
  await renderWithProviders(
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: 'List' }, { name: 'Editor' }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List">{() => null}</Stack.Screen>
        <Stack.Screen name="Editor">{() => <NameEditor saveName={saveName} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await fireEvent.changeText(screen.getByLabelText('Name'), name);
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

it('closes an unchanged form without asking', async () => {
  await renderEditor({ name: '' });

  await pressButton('Close');

  expect(screen.queryByText('Edit name')).not.toBeOnTheScreen();
});

it('keeps the text when the user declines to discard it', async () => {
  await renderEditor();

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marta');
});

it('closes when the user agrees to discard', async () => {
  await renderEditor();

  await pressButton('Close');
  await pressButton('Discard');

  expect(screen.queryByText('Edit name')).not.toBeOnTheScreen();
});

it('asks before a system back action discards changes', async () => {
  await renderEditor();

  await act(() => navigationRef.goBack());

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('leaves without asking after a save', async () => {
  await renderEditor();

  await pressButton('Save');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'List' });
});

it('confirms a save with a light haptic', async () => {
  await renderEditor();

  await pressButton('Save');

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('saves once on a double tap', async () => {
  const saveName = jest.fn().mockReturnValue(new Promise(() => {}));
  await renderEditor({ saveName });

  await pressButton('Save');
  await pressButton('Save');

  expect(saveName).toHaveBeenCalledTimes(1);
});

it('shows a validation message for invalid input', async () => {
  await renderEditor({ name: '' });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Fill this in');
});

it('stays open and explains a failed save', async () => {
  await renderEditor({ saveName: jest.fn().mockRejectedValue({ code: 'storage_failed' }) });

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save on this phone/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Marta');
});

it('accepts another save after a failed one', async () => {
  await renderEditor({ saveName: jest.fn().mockRejectedValueOnce({ code: 'storage_failed' }) });

  await pressButton('Save');
  await pressButton('Save');

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'List' });
});
