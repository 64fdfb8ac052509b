export interface PeopleTables {
  block: { blocker: string; blocked: string };
}
