/** A GTFS feed that cannot be used. The message names the file and the cause. */
export class FeedError extends Error {
  override name = 'FeedError';
}
