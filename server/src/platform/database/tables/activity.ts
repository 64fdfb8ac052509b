export type ActivityTables = object;
