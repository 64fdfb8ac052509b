import { describe, expect, test } from 'vitest';
import type { MemberClient } from '../../../../dev/member-client';
import {
  blockMember,
  createAdmin,
  fetchMatchNames,
  NO_READERS,
} from '../../../../test/support/people-helpers';
import { startSharedServer } from '../../../../test/support/test-server';
import { addBook } from '../../../../test/support/wheel-helpers';

const MEMBER_NOT_FOUND = {
  message: "This member isn't available.",
  data: { code: 'NOT_FOUND' },
};

const server = await startSharedServer();
const { database } = server.context;
const admin = await createAdmin(server);

const HIDING_CAUSES: Record<
  string,
  (viewer: MemberClient, other: MemberClient) => Promise<unknown>
> = {
  'is blocked by the viewer': (viewer, other) => blockMember(viewer, other),
  'has blocked the viewer': (viewer, other) => blockMember(other, viewer),
  'is suspended': (_, { id }) =>
    admin.api.moderation.suspendMember.mutate({ memberId: id }),
  'has no name': (_, { id }) =>
    database
      .updateTable('member')
      .set({ display_name: null })
      .where('id', '=', id)
      .execute(),
  'is deleted': (_, { id }) =>
    database.deleteFrom('member').where('id', '=', id).execute(),
};

describe.each(Object.entries(HIDING_CAUSES))(
  'a member who %s',
  (_, hideMember) => {
    async function createHiddenReader() {
      const viewer = await server.createMember();
      const other = await server.createMember();
      const title = `Diary of ${viewer.displayName}`;
      const { bookId } = await addBook(viewer, title, 'reading');
      await addBook(other, title, 'reading');
      expect(await fetchMatchNames(viewer)).toEqual([other.displayName]);
      await hideMember(viewer, other);
      return { viewer, memberId: other.id, bookId };
    }

    test('is absent from People', async () => {
      const { viewer } = await createHiddenReader();

      expect(await fetchMatchNames(viewer)).toEqual([]);
    });

    test("is absent from a book's readers", async () => {
      const { viewer, bookId } = await createHiddenReader();

      expect(await viewer.api.people.listReaders.query({ bookId })).toEqual(
        NO_READERS,
      );
    });

    test('has no wheel', async () => {
      const { viewer, memberId } = await createHiddenReader();

      await expect(
        viewer.api.people.getMemberWheel.query({ memberId }),
      ).rejects.toMatchObject(MEMBER_NOT_FOUND);
    });

    test('has no common books', async () => {
      const { viewer, memberId } = await createHiddenReader();

      await expect(
        viewer.api.people.getCommonBooks.query({ memberId }),
      ).rejects.toMatchObject(MEMBER_NOT_FOUND);
    });
  },
);
