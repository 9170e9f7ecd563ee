import { render, screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput } from 'react-native';

import { findUnlabeledControls } from './findUnlabeledControls';

test.each([
  ['a pressable without a name', <Pressable role="button" onPress={jest.fn()} />],
  ['a pressable without a role', <Pressable aria-label="Save" onPress={jest.fn()} />],
  ['an input without a label', <TextInput />],
])('reports %s', (_title, element) => {
  render(element);
  expect(findUnlabeledControls(screen.UNSAFE_root)).toHaveLength(1);
});

test('accepts a button that its text names', () => {
  render(
    <Pressable role="button" onPress={jest.fn()}>
      <Text>Save</Text>
    </Pressable>,
  );
  expect(findUnlabeledControls(screen.UNSAFE_root)).toEqual([]);
});
