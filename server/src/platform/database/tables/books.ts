export type BookTables = object;
