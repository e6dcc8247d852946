import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput } from 'react-native';
import { SheetScroll } from './SheetScroll';

it('scrolls to the focused field when the keyboard shortens the sheet', () => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, onSuccess) => onSuccess(0, 400, 358, 88),
  });
  render(
    <SheetScroll contentStyle={null}>
      <Text>Content</Text>
    </SheetScroll>,
  );
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({
    y: 220,
    animated: false,
  });
});
