import {
  createFreeEntitlement,
  getEntitlementStatus,
  type Entitlement,
} from '@/lib/planning/entitlement';

const SUBSCRIPTION: Entitlement = {
  isPremium: true,
  productId: 'monthly',
  expiresAt: Date.parse('2027-02-01T00:00:00Z'),
  checkedAt: Date.parse('2027-01-09T00:00:00Z'),
};

describe('getEntitlementStatus', () => {
  it.each([
    ['active', '2027-01-31T23:59:59Z'],
    ['grace', '2027-02-01T00:00:00Z'],
    ['grace', '2027-02-03T23:59:59Z'],
    ['lapsed', '2027-02-04T00:00:00Z'],
  ])('is %s at %s for an expiry on February 1', (expectedStatus, now) => {
    expect(getEntitlementStatus(SUBSCRIPTION, Date.parse(now))).toBe(expectedStatus);
  });

  it('gives no grace once the store has answered after the expiry', () => {
    const nowMs = Date.parse('2027-02-02T00:00:00Z');

    expect(getEntitlementStatus({ ...SUBSCRIPTION, checkedAt: nowMs }, nowMs)).toBe('lapsed');
  });

  it('is lapsed when the store revokes a subscription before its expiry', () => {
    expect(getEntitlementStatus({ ...SUBSCRIPTION, isPremium: false }, Date.now())).toBe('lapsed');
  });

  it('stays active without an expiry', () => {
    expect(
      getEntitlementStatus({ ...SUBSCRIPTION, expiresAt: null }, Date.parse('2040-01-01')),
    ).toBe('active');
  });

  it('is free for a user who never subscribed', () => {
    expect(getEntitlementStatus(createFreeEntitlement(0), Date.now())).toBe('free');
  });
});
