export type ModerationTables = object;
