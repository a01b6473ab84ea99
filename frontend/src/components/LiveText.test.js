import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { LiveText } from './LiveText';

const renderCount = (count) => <LiveText>{[count, 'doctors'].join(' ')}</LiveText>;

test('is a live region for TalkBack', () => {
  render(renderCount(12));

  expect(screen.getByText('12 doctors')).toHaveProp('accessibilityLiveRegion', 'polite');
});

test('announces a changed text on iOS only, which has no live regions', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  render(renderCount(12));
  announce.mockClear();

  screen.rerender(renderCount(3));

  expect(announce.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['3 doctors', { queue: true }]] : [],
  );
});
