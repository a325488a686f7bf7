import { resolveApiUrl } from './api-url';

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

it('prefers EXPO_PUBLIC_API_URL, without its trailing slash', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';
  expect(resolveApiUrl('192.168.1.5:8081')).toBe('https://api.example.com');
});

it('defaults to port 4000 on the bundler host', () => {
  expect(resolveApiUrl('192.168.1.5:8081')).toBe('http://192.168.1.5:4000');
});

it('throws when neither address is known', () => {
  expect(() => resolveApiUrl('')).toThrow('EXPO_PUBLIC_API_URL');
});
