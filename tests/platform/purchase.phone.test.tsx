import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { PurchaseOffer } from '@/features/purchase/PurchaseOffer';
import '@/i18n';

test('a refusal or an unreachable store shows a retry, and a purchase ends the offer', async () => {
  const purchase = jest
    .fn()
    .mockResolvedValueOnce({ ok: false, reason: 'refused' })
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValueOnce({ ok: true });
  render(<PurchaseOffer entitlement={{ isUnlocked: async () => false, purchase }} />);
  fireEvent.press(await screen.findByText('Buy Creative Notes'));
  await screen.findByText(/did not go through/);
  fireEvent.press(screen.getByText('Try again'));
  await screen.findByText(/cannot be reached/);
  fireEvent.press(screen.getByText('Try again'));
  await waitFor(() => expect(screen.toJSON()).toBeNull());
});
