import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createCorrespondent,
  sendMessage,
  toConversationChannel,
} from '../support/chat-helpers';
import { openSocket } from '../support/chat-socket';
import { createAdmin } from '../support/people-helpers';
import { startSharedServer } from '../support/test-server';
import { addBooks } from '../support/wheel-helpers';
import { createExampleInputs } from './support/example-inputs';
import { postBody, PROCEDURE_NAMES } from './support/procedures';

const server = await startSharedServer();

const SEED = 20;
const RUNS_PER_FIELD = 5;
const PLACEHOLDER = '<replaced>';

/** JSON text, so that it can hold values that JSON.stringify cannot write. */
const badJsonArbitrary = fc.oneof(
  { weight: 1, arbitrary: fc.json({ stringUnit: 'binary', maxDepth: 2 }) },
  {
    weight: 4,
    arbitrary: fc.constantFrom(
      '"a\\u0000b"',
      '"a\\ud800b"',
      '""',
      `"'\\\\:*&|!(%_"`,
      '"0000-00-00"',
      '"9999-12-31"',
      '"2023-02-30"',
      `"${'a'.repeat(100_000)}"`,
      '-1',
      '0.5',
      '2147483647',
      '9007199254740991',
      '1e999',
      'null',
      'true',
      '{"__proto__":{"isAdmin":true}}',
      `[${'0,'.repeat(10_000)}0]`,
      `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
    ),
  },
);

/** Returns one copy of `value` for each of its nodes, with that node replaced by PLACEHOLDER. */
function listTemplates(value) {
  if (typeof value !== 'object' || value === null) {
    return [PLACEHOLDER];
  }
  const nestedTemplates = Object.entries(value).flatMap(([key, child]) =>
    listTemplates(child).map((template) =>
      Array.isArray(value) ? [template] : { ...value, [key]: template },
    ),
  );
  return [PLACEHOLDER, ...nestedTemplates];
}

function fillTemplate(template, json) {
  return JSON.stringify(template).replace(`"${PLACEHOLDER}"`, () => json);
}

async function createCaller() {
  const admin = await createAdmin(server);
  const [book] = await addBooks(admin, ['Winter Orchard', 'Salt Road']);
  const friend = await createCorrespondent(server);
  const message = await sendMessage(
    friend,
    toConversationChannel(admin),
    'Hello',
  );
  return {
    token: admin.token,
    ids: { ...book, memberId: friend.id, messageId: message.id },
  };
}

test('every procedure has an example input', async () => {
  const { ids } = await createCaller();

  expect(Object.keys(createExampleInputs(ids, 'Text')).sort()).toEqual(
    PROCEDURE_NAMES,
  );
});

test.each(PROCEDURE_NAMES)(
  '%s never fails with a 5xx on a bad field',
  async (name) => {
    const { token, ids } = await createCaller();
    // Rebuilt for each run, because a repeated client id returns a stored result.
    const createTemplates = () =>
      listTemplates(createExampleInputs(ids, 'Text')[name]);
    const fieldCount = createTemplates().length;

    await fc.assert(
      fc.asyncProperty(
        fc.noBias(fc.nat(fieldCount - 1)),
        badJsonArbitrary,
        async (fieldIndex, json) => {
          const body = fillTemplate(createTemplates()[fieldIndex], json);
          const { status } = await postBody(server.url, name, token, body);
          expect(status, body.slice(0, 1000)).toBeLessThan(500);
        },
      ),
      { seed: SEED, numRuns: fieldCount * RUNS_PER_FIELD, endOnFailure: true },
    );
  },
);

test.each([
  ['chat.sendMessage', 600 * 1024],
  ['imports.importBooks', 11 * 1024 * 1024],
])('%s refuses a body of %d bytes', async (name, byteCount) => {
  const response = await server.app.inject({
    method: 'POST',
    url: `/trpc/${name}`,
    body: { text: 'a'.repeat(byteCount) },
  });

  expect(response.statusCode).toBe(413);
});

test('malformed JSON gets a 400', async () => {
  const { status } = await postBody(
    server.url,
    'auth.requestCode',
    null,
    '{"email":',
  );

  expect(status).toBe(400);
});

test('the socket closes as a protocol violation on a bad frame', async () => {
  const member = await server.createMember();
  const templates = [
    PLACEHOLDER,
    { type: PLACEHOLDER },
    { type: 'subscribe', channel: PLACEHOLDER, afterSequence: 0 },
    {
      type: 'subscribe',
      channel: { kind: 'room', id: PLACEHOLDER },
      afterSequence: 0,
    },
  ];

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...templates),
      badJsonArbitrary,
      async (template, json) => {
        const { socket, closeCode } = await openSocket(server.url, member);
        socket.send(fillTemplate(template, json));
        expect(await closeCode).toBeOneOf([1008, 1009]);
      },
    ),
    { seed: SEED, numRuns: 60, endOnFailure: true },
  );
});
