import * as StoreReview from 'expo-store-review';

/** The system may refuse, and never says whether it showed its prompt. Neither concerns the trader. */
export function askForReview(): void {
  StoreReview.isAvailableAsync()
    .then((available) => (available ? StoreReview.requestReview() : undefined))
    .catch(() => {});
}
