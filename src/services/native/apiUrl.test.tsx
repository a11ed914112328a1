// Tests how development and release builds resolve the server's URL.
import { NativeModules } from 'react-native';

import { getApiUrl } from './apiUrl';

function configureBuild({ isDevelopment, apiUrl }: { isDevelopment: boolean; apiUrl: string }) {
  Object.assign(globalThis, { __DEV__: isDevelopment });
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
}

afterEach(() => configureBuild({ isDevelopment: true, apiUrl: '' }));

it("defaults to port 8000 on Metro's host in development", () => {
  configureBuild({ isDevelopment: true, apiUrl: '' });
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL: 'http://192.0.2.7:8081/index.bundle?platform=ios' });

  expect(getApiUrl()).toBe('http://192.0.2.7:8000');
});

it('accepts an http URL in development', () => {
  configureBuild({ isDevelopment: true, apiUrl: 'http://localhost:9000' });

  expect(getApiUrl()).toBe('http://localhost:9000');
});

it('removes surrounding spaces and a trailing slash', () => {
  configureBuild({ isDevelopment: false, apiUrl: ' https://api.example.com/ ' });

  expect(getApiUrl()).toBe('https://api.example.com');
});

it.each(['', 'http://api.example.com'])('rejects "%s" in a release build', (apiUrl) => {
  configureBuild({ isDevelopment: false, apiUrl });

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
