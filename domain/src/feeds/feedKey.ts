declare const dataType: unique symbol;

/** A feed's key, such as `scoreboard/nfl`. `Data` is the type of that feed's content. */
export type FeedKey<Data = unknown> = string & { readonly [dataType]?: Data };

/** Loaded feed content by key. */
export type FeedDataByKey = Readonly<Record<string, unknown>>;

/** Returns the content of `key`, or undefined when it has not been loaded. */
export function getFeedData<Data>(feeds: FeedDataByKey, key: FeedKey<Data>): Data | undefined {
  return feeds[key] as Data | undefined;
}
