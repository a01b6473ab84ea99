import { getUpdateStatus } from './updateStatus';

test.each([
  ['1.10.0', '1.9.0', '1.10.0', 'current'],
  ['1.9.0', '1.9.0', '1.10.0', 'available'],
  ['1.9.0', '1.10.0', '1.10.0', 'required'],
  ['2.0.0', '1.0.0', '1.10.0', 'current'],
])(
  'installed %s with minimum %s and latest %s is %s',
  (installed, minRequired, latest, expected) => {
    expect(getUpdateStatus(installed, { minRequired, latest })).toBe(expected);
  },
);

test.each([[undefined], ['<html>Sign in to this Wi-Fi network</html>'], [{ minRequired: 'new' }]])(
  'the reply %j blocks nothing',
  (published) => {
    expect(getUpdateStatus('1.0.0', published)).toBe('current');
  },
);
