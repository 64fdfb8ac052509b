export const MINIMUM_AGE = 16;

/** The pages that need no sign-in. Each is served at `/<name>`. */
export const PAGE_NAMES = [
  'terms',
  'privacy',
  'child-safety',
  'delete-account',
] as const;

export type PageName = (typeof PAGE_NAMES)[number];

export const PAGE_TITLES: Record<PageName, string> = {
  terms: 'Terms of use',
  privacy: 'Privacy policy',
  'child-safety': 'Child safety',
  'delete-account': 'Deleting your account',
};
