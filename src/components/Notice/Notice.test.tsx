import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '.';

it('has VoiceOver speak an error', () => {
  render(<Notice tone="wrong" message="Could not save" />);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith('Could not save', { queue: true });
});
