import { createRouter } from '../../platform/http/trpc';
import type { PeopleIndex } from './people-index';

export function createPeopleRouter(_peopleIndex: PeopleIndex) {
  return createRouter({});
}
