import { activityRouter } from './features/activity/router';
import { authRouter } from './features/auth/router';
import { booksRouter } from './features/books/router';
import type { ExternalCatalogue } from './features/catalogue/providers/external-catalogue';
import { createCatalogueRouter } from './features/catalogue/router';
import { chatRouter } from './features/chat/router';
import { digestsRouter } from './features/digests/router';
import { exportsRouter } from './features/exports/router';
import { importsRouter } from './features/imports/router';
import { membersRouter } from './features/members/router';
import { moderationRouter } from './features/moderation/router';
import type { PeopleIndex } from './features/discovery/people-index';
import { createPeopleRouter } from './features/discovery/router';
import { wheelRouter } from './features/wheel/router';
import { createRouter } from './platform/http/trpc';

/** The features' state that lives as long as the process. */
interface RouterDependencies {
  externalCatalogues: ExternalCatalogue[];
  peopleIndex: PeopleIndex;
}

export function createAppRouter({
  externalCatalogues,
  peopleIndex,
}: RouterDependencies) {
  return createRouter({
    activity: activityRouter,
    auth: authRouter,
    books: booksRouter,
    catalogue: createCatalogueRouter(externalCatalogues),
    chat: chatRouter,
    digests: digestsRouter,
    exports: exportsRouter,
    imports: importsRouter,
    members: membersRouter,
    moderation: moderationRouter,
    people: createPeopleRouter(peopleIndex),
    wheel: wheelRouter,
  });
}

export type AppRouter = ReturnType<typeof createAppRouter>;
