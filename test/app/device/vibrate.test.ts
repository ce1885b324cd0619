import { NativeModules } from 'react-native';

const trigger = jest.fn();
NativeModules.RNHapticFeedback = { trigger };

// The library reads NativeModules when it loads.
const { vibrate } = jest.requireActual('../../../src/device/vibrate');

it('plays the outcome, unless the phone has haptics turned off', () => {
  vibrate('success');
  expect(trigger).toHaveBeenCalledWith(
    'notificationSuccess',
    expect.objectContaining({ ignoreAndroidSystemSettings: false }),
  );
});

it('does not throw when the native side does', () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  trigger.mockImplementation(() => {
    throw new Error('No vibrator');
  });
  expect(() => vibrate('error')).not.toThrow();
});
