import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, Text, TextInput } from 'react-native';
import { Sheet } from '.';
import '../../i18n';
import { SheetScroll } from './SheetScroll';
import { RootSheetSlot } from './SheetSlot';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** The distinct sets of mounted sheets, sampled once a frame for a second. */
function recordMountedTitles() {
  const samples = new Set();
  for (let frame = 0; frame < 60; frame++) {
    const titles = screen.queryAllByRole('heading');
    samples.add(titles.map(title => title.props.children).join(' + '));
    act(() => jest.advanceTimersByTime(16));
  }
  return [...samples];
}

it('unmounts a stacked sheet before the sheet below it', () => {
  const createSheets = isVisible => (
    <RootSheetSlot>
      <Sheet title="Lower" isVisible={isVisible} onClose={() => {}}>
        <Sheet title="Upper" isVisible onClose={() => {}} />
      </Sheet>
    </RootSheetSlot>
  );
  render(createSheets(true));

  screen.rerender(createSheets(false));

  expect(recordMountedTitles()).toEqual(['Lower + Upper', 'Lower', '']);
});

it('mounts a sheet only after its sibling is gone', () => {
  const createSheets = openTitle => (
    <RootSheetSlot>
      {['First', 'Second'].map(title => (
        <Sheet
          key={title}
          title={title}
          isVisible={title === openTitle}
          onClose={() => {}}
        />
      ))}
    </RootSheetSlot>
  );
  render(createSheets('First'));

  screen.rerender(createSheets('Second'));

  expect(recordMountedTitles()).toEqual(['First', '', 'Second']);
});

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
