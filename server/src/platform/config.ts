export interface OpenLibraryConfig {
  /** Sent in the User-Agent header, as Open Library requires. */
  contact: string;
  baseUrl: string;
  coversBaseUrl: string;
}

export interface IsbndbConfig {
  apiKey: string;
  baseUrl: string;
}

export interface ServerConfig {
  databaseUrl: string;
  /** The origin that members open, without a trailing slash. */
  publicUrl: string;
  /** Other origins that may call the API from a browser. */
  allowedOrigins: string[];
  /** Key material for session tokens and HMACs. */
  secret: string;
  contactEmail: string;
  operatorName: string;
  /** Holds the operator's replacements for files of `server/pages`. */
  pagesDirectory: string | null;
  /** `<team id>.<bundle id>` of the iOS app that HTTPS links open. */
  appleAppId: string | null;
  androidApp: { packageName: string; certificateFingerprints: string[] } | null;
  signUpMode: 'open' | 'invite';
  /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
  trustedProxies: string[];
  /** Limit for one client address on one process. */
  maxRequestsPerMinute: number;
  openLibrary: OpenLibraryConfig | null;
  isbndb: IsbndbConfig | null;
}
