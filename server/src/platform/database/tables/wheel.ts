export type WheelTables = object;
