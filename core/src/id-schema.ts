import { z } from 'zod';

/** PostgreSQL returns UUIDs in lower case, and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();
