export interface TestCard {
  token: string;
  brand: string;
  lastFourDigits: string;
  behaviour: 'succeeds' | 'declinesCharges' | 'rejectedOnSave';
}

export const TEST_CARDS = {
  visa: { token: 'test-visa', brand: 'Visa', lastFourDigits: '4242', behaviour: 'succeeds' },
  mastercard: {
    token: 'test-mastercard',
    brand: 'Mastercard',
    lastFourDigits: '4444',
    behaviour: 'succeeds',
  },
  declining: {
    token: 'test-declining',
    brand: 'Visa',
    lastFourDigits: '0341',
    behaviour: 'declinesCharges',
  },
  rejected: {
    token: 'test-rejected',
    brand: 'Visa',
    lastFourDigits: '0002',
    behaviour: 'rejectedOnSave',
  },
} satisfies Record<string, TestCard>;
