import Constants from 'expo-constants';

import { getApiUrl } from '@/services/apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));

it('accepts an https address', () => {
  Constants.expoConfig.extra.apiUrl = 'https://api.example.com/';
  expect(getApiUrl()).toBe('https://api.example.com');
});

it.each(['http://api.example.com', 'api.example.com', undefined])('refuses %s', (apiUrl) => {
  Constants.expoConfig.extra.apiUrl = apiUrl;
  expect(getApiUrl).toThrow('TICKPANE_API_URL must be an https:// URL');
});
