import { createSyncServices } from '@/lib/device/sync';

function setEnvironment(apiUrl: string, clientId: string) {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: clientId,
  });
}

describe('createSyncServices', () => {
  it('uses an https address without its trailing slash', () => {
    setEnvironment('https://api.example.com/', 'client-id');

    expect(createSyncServices()?.transport.baseUrl).toBe('https://api.example.com');
  });

  it.each([
    ['http://api.example.com', 'client-id'],
    ['', 'client-id'],
    ['https://api.example.com', ''],
  ])('returns null for apiUrl "%s" with clientId "%s"', (apiUrl, clientId) => {
    setEnvironment(apiUrl, clientId);

    expect(createSyncServices()).toBeNull();
  });
});
