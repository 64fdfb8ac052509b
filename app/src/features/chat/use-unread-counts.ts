export function useUnreadCounts(): { messageCount: number; roomCount: number } {
  return { messageCount: 0, roomCount: 0 };
}
