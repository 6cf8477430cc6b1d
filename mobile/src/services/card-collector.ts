/**
 * A processor's own card entry, which is open while it is mounted. It sends the card number to the
 * processor, and gives the app only a token for `payments.saveCard`.
 */
export interface CardCollectorProps {
  onCollect: (token: string) => void;
  onCancel: () => void;
}
