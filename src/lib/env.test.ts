import { parseApiUrl } from '@/lib/env';

describe('parseApiUrl', () => {
  it('accepts http in development', () => {
    expect(parseApiUrl('http://localhost:8000', true)).toBe('http://localhost:8000');
  });

  it('removes a trailing slash and surrounding whitespace', () => {
    expect(parseApiUrl(' https://api.example.com/ ', false)).toBe('https://api.example.com');
  });

  it('rejects http in a release build', () => {
    expect(() => parseApiUrl('http://api.example.com', false)).toThrow('must be an https URL');
  });

  it.each([undefined, '', 'api.example.com', 'ftp://example.com', 'https://example.com/api'])(
    'rejects %p',
    (value) => {
      expect(() => parseApiUrl(value, true)).toThrow('EXPO_PUBLIC_API_URL');
    },
  );
});
