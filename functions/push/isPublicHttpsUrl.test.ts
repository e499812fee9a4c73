import {isPublicHttpsUrl} from './isPublicHttpsUrl';

test.each([
  'https://push.example.org/up/abc?up=1',
  'https://push.example.org:8443/abc',
  'https://93.184.216.34/abc',
  'https://[2606:2800:220:1::1]/abc',
])('accepts %s', url => {
  expect(isPublicHttpsUrl(url)).toBe(true);
});

test.each([
  'not a url',
  'http://push.example.org/abc',
  'https://user:secret@push.example.org/abc',
  'https://localhost/abc',
  'https://LOCALHOST./abc',
  'https://app.localhost/abc',
  'https://printer.local/abc',
  'https://service.internal./abc',
  'https://intranet/abc',
  'https://127.0.0.1/abc',
  'https://2130706433/abc',
  'https://0x7f.1/abc',
  'https://0.0.0.0/abc',
  'https://10.1.2.3/abc',
  'https://172.16.0.1/abc',
  'https://192.168.1.1/abc',
  'https://169.254.1.1/abc',
  'https://100.64.0.1/abc',
  'https://[::1]/abc',
  'https://[fd00::1]/abc',
  'https://[fe80::1]/abc',
  'https://[::ffff:10.0.0.1]/abc',
])('refuses %s', url => {
  expect(isPublicHttpsUrl(url)).toBe(false);
});
