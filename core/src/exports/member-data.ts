import { z } from 'zod';
import { arrangeOwnWheel } from '../wheel/arrange-wheel';
import type { WheelEntry } from '../wheel/wheel-entry';

export const exportCursorSchema = z.object({
  sectionIndex: z.int().min(0).max(100),
  /** The sort key of the section's last row so far. */
  afterKey: z.array(z.string().max(500)).max(3).nullable(),
});

export type ExportCursor = z.infer<typeof exportCursorSchema>;

export interface ExportPage {
  /** The next rows of one or more sections. */
  sections: Record<string, unknown[]>;
  nextCursor: ExportCursor | null;
}

/** Fetches every page of a member's data, and returns it as an indented JSON document. */
export async function downloadMemberData(
  fetchPage: (cursor: ExportCursor | null) => Promise<ExportPage>,
  exportedAt: Date,
): Promise<string> {
  const sections: Record<string, unknown[]> = {};
  let cursor: ExportCursor | null = null;
  do {
    const page: ExportPage = await fetchPage(cursor);
    for (const [name, rows] of Object.entries(page.sections)) {
      (sections[name] ??= []).push(...rows);
    }
    cursor = page.nextCursor;
  } while (cursor);

  const { pile, reading, shelf, stopped } = arrangeOwnWheel(
    sections.wheel as WheelEntry[],
  );
  const data = {
    exportedAt,
    ...sections,
    profile: sections.profile?.[0],
    wheel: { pile, reading, shelf, stopped },
  };
  return JSON.stringify(data, null, 2);
}
