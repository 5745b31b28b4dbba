/** The path of the web page that a shared link opens. */
export function getListingSharePath(listingId: string): string {
  return `/items/${listingId}`;
}
