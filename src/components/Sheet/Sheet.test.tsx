import { NavigationRouteContext, useRoute } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Modal,
  Text,
  TextInput,
  View,
} from 'react-native';
import { Sheet } from '.';
import '../../i18n';
import { PortalHost } from '../Portal/PortalHost';
import { SheetSlotProvider } from './SheetSlot';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Providers({ children }: PropsWithChildren) {
  return (
    <View>
      <PortalHost>
        <SheetSlotProvider>{children}</SheetSlotProvider>
      </PortalHost>
    </View>
  );
}

function renderSheets(element) {
  render(element, { wrapper: Providers });
}

function StackedSheets({
  isLowerVisible = true,
  isUpperVisible = true,
  onLowerClose = () => {},
  onUpperClose = () => {},
}) {
  return (
    <Sheet title="Lower" isVisible={isLowerVisible} onClose={onLowerClose}>
      <Sheet title="Upper" isVisible={isUpperVisible} onClose={onUpperClose} />
    </Sheet>
  );
}

function listTitles({ includeHiddenElements }) {
  return screen
    .queryAllByRole('heading', { includeHiddenElements })
    .map(title => title.props.children);
}

const listMountedTitles = () => listTitles({ includeHiddenElements: true });
const listAccessibleTitles = () => listTitles({ includeHiddenElements: false });
const finishAnimation = () => act(() => jest.advanceTimersByTime(1_000));

describe('stacked sheets', () => {
  it('present no native modal on iOS', () => {
    renderSheets(<StackedSheets />);

    expect(listMountedTitles()).toEqual(['Lower', 'Upper']);
    expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  });

  it('are removed when their screen unmounts', () => {
    renderSheets(<StackedSheets />);

    screen.rerender(<Text>Sign in</Text>);

    expect(listMountedTitles()).toEqual([]);
  });

  it('close with the lowest one', () => {
    renderSheets(<StackedSheets />);

    screen.rerender(<StackedSheets isLowerVisible={false} />);
    finishAnimation();

    expect(listMountedTitles()).toEqual([]);
  });

  it('expose only the top one to the screen reader', () => {
    renderSheets(<StackedSheets />);

    expect(listAccessibleTitles()).toEqual(['Upper']);
  });

  it('return the screen reader to the lower one when the upper one closes', () => {
    renderSheets(<StackedSheets />);
    AccessibilityInfo.sendAccessibilityEvent.mockClear();

    screen.rerender(<StackedSheets isUpperVisible={false} />);
    finishAnimation();

    const [[focusedView]] = AccessibilityInfo.sendAccessibilityEvent.mock.calls;
    expect(focusedView.props['aria-label']).toBe('Lower');
  });

  it("close only the top one on VoiceOver's escape gesture", () => {
    const handlers = { onLowerClose: jest.fn(), onUpperClose: jest.fn() };
    renderSheets(<StackedSheets {...handlers} />);

    fireEvent(screen.getByText('Upper'), 'accessibilityEscape');

    expect(handlers.onUpperClose).toHaveBeenCalled();
    expect(handlers.onLowerClose).not.toHaveBeenCalled();
  });
});

it('opens only after its sibling has slid out', () => {
  const createSheets = openTitle =>
    ['First', 'Second'].map(title => (
      <Sheet
        key={title}
        title={title}
        isVisible={title === openTitle}
        onClose={() => {}}
      />
    ));
  renderSheets(createSheets('First'));

  screen.rerender(createSheets('Second'));

  expect(listMountedTitles()).toEqual(['First']);
  finishAnimation();
  expect(listMountedTitles()).toEqual(['Second']);
});

it('mounts its content anew when it reopens while sliding out', () => {
  const createSheet = isVisible => (
    <Sheet title="Note" isVisible={isVisible} onClose={() => {}}>
      <TextInput aria-label="Text" />
    </Sheet>
  );
  renderSheets(createSheet(true));
  fireEvent.changeText(screen.getByLabelText('Text'), 'Discarded');

  screen.rerender(createSheet(false));
  screen.rerender(createSheet(true));

  expect(screen.getByLabelText('Text')).toHaveDisplayValue('');
});

it("hides the screen's keyboard when it opens", () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

  renderSheets(<Sheet title="Menu" isVisible onClose={() => {}} />);

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('gives its content the route of its screen', () => {
  const RouteName = () => <Text>{useRoute().name}</Text>;

  renderSheets(
    <NavigationRouteContext value={{ key: 'goals', name: 'Goals' }}>
      <Sheet title="Menu" isVisible onClose={() => {}}>
        <RouteName />
      </Sheet>
    </NavigationRouteContext>,
  );

  expect(screen.getByText('Goals')).toBeOnTheScreen();
});
