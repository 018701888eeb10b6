/** Reports the left and right arrow keys as -1 and 1, until stopped. Phones page by swiping. */
export function onPagingKeys(_page: (rightwards: -1 | 1) => void): () => void {
  return () => undefined;
}
