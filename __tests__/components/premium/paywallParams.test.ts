import { parsePaywallParams } from '@/components/premium/paywallParams';

describe('parsePaywallParams', () => {
  it.each(['/', '/share-summary', '/commitment/new?templateId=rent', '/timeline?month=2027-06'])(
    'keeps the in-app path %s',
    (nextPath) => {
      expect(parsePaywallParams({ nextPath }).nextPath).toBe(nextPath);
    },
  );

  it.each(['https://example.com', '//example', '/\\example', 'tel:123', 'profiles', ''])(
    'drops the path "%s"',
    (nextPath) => {
      expect(parsePaywallParams({ nextPath }).nextPath).toBeUndefined();
    },
  );

  it('drops a repeated nextPath parameter', () => {
    expect(parsePaywallParams({ nextPath: ['/sync', '/export'] }).nextPath).toBeUndefined();
  });

  it('drops an unknown reason', () => {
    expect(parsePaywallParams({ reason: 'unknown' }).reason).toBeUndefined();
  });
});
