/** What users are told about the source of a station. */
export interface FeedInfo {
  id: string;
  name: string;
  credit: string;
  licence: string;
  websiteUrl: string | null;
  /** Seconds between status polls. */
  pollIntervalS: number;
}
