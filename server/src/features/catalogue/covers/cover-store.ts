import type { ServerContext } from '../../../platform/context';
import { toCoverPath } from '@book-lovers/core/books/cover-path';
import { downloadCover } from './download-cover';

/** Keeps covers in PostgreSQL, and downloads each on its first request. */
export class CoverStore {
  private readonly pendingLoads = new Map<number, Promise<Buffer | null>>();

  constructor(private readonly context: ServerContext) {}

  /** Returns null if there is no such cover. Concurrent calls share one download. */
  async getCover(
    coverId: number,
    mayDownload: boolean,
  ): Promise<Buffer | null> {
    if (!mayDownload) {
      return (await this.findStoredCover(coverId))?.image ?? null;
    }
    const load =
      this.pendingLoads.get(coverId) ??
      this.loadCover(coverId).finally(() => this.pendingLoads.delete(coverId));
    this.pendingLoads.set(coverId, load);
    return load;
  }

  private async loadCover(coverId: number): Promise<Buffer | null> {
    const { database, config } = this.context;
    const storedCover = await this.findStoredCover(coverId);
    if (storedCover) {
      return storedCover.image;
    }
    if (!config.openLibrary || !(await this.isUsedByBook(coverId))) {
      return null;
    }
    const image = await downloadCover(config.openLibrary, coverId);
    await database
      .insertInto('book_cover')
      .values({ id: coverId, image })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return image;
  }

  private findStoredCover(
    coverId: number,
  ): Promise<{ image: Buffer | null } | undefined> {
    return this.context.database
      .selectFrom('book_cover')
      .select('image')
      .where('id', '=', coverId)
      .executeTakeFirst();
  }

  /** Keeps the public route from being a proxy for crawling Open Library. */
  private async isUsedByBook(coverId: number): Promise<boolean> {
    const book = await this.context.database
      .selectFrom('book')
      .select('id')
      .where('cover_url', '=', toCoverPath(coverId))
      .executeTakeFirst();
    return book !== undefined;
  }
}
