export type DigestTables = object;
