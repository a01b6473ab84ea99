import { render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';

import { createMediaStream } from '@test/__mocks__/react-native-webrtc';

import { calls } from './calls';

test('is unsupported in a build without the native module', () => {
  expect(calls.isSupported()).toBe(false);
});

test('draws an overlay video above the other video', () => {
  render(<calls.VideoView stream={createMediaStream(['video'])} label="Your video" isOverlay />);

  expect(screen.getByLabelText('Your video').props).toMatchObject({
    streamURL: 'stream-url',
    zOrder: 1,
  });
});

test('routes audio to the earpiece when the speaker is turned off', () => {
  calls.setSpeakerOn(false);

  expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenCalledWith(false);
});
