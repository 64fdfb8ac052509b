import { fileURLToPath } from 'node:url';
import ts from 'typescript';

const PROBE_PATH = fileURLToPath(new URL('probe.ts', import.meta.url));
const PROBE_SOURCE = `
  import type { Selectable } from 'kysely';
  import type { Schema } from '../../../server/src/platform/database/schema';

  type Kind<Value> =
    [Value] extends [string] ? 'string' :
    [Value] extends [number] ? 'number' :
    [Value] extends [boolean] ? 'boolean' :
    [Value] extends [Date] ? 'Date' : 'object';

  type Describe<Table extends keyof Schema, Row = Selectable<Schema[Table]>> = {
    [Column in keyof Row & string]: \`\${Table}.\${Column} \${
      Kind<NonNullable<Row[Column]>>
    } \${
      null extends Row[Column] ? 'nullable' : 'required'
    }\`
  }[keyof Row & string];

  export type Columns = { [Table in keyof Schema]: Describe<Table> }[keyof Schema];
`;

/** Asks the compiler for each column of `Schema`: its name, its kind and whether it is nullable. */
export function listDeclaredColumns() {
  const options: ts.CompilerOptions = {
    strict: true,
    module: ts.ModuleKind.Preserve,
    target: ts.ScriptTarget.ES2023,
    types: ['node'],
  };
  const host = ts.createCompilerHost(options);
  host.readFile = (path) =>
    path === PROBE_PATH ? PROBE_SOURCE : ts.sys.readFile(path);
  const program = ts.createProgram([PROBE_PATH], options, host);
  const declaration = program.getSourceFile(PROBE_PATH).statements.at(-1);
  const union = program
    .getTypeChecker()
    .getTypeAtLocation(declaration) as ts.UnionType;
  return union.types.map((type) => {
    const [name, kind, presence] = (type as ts.StringLiteralType).value.split(
      ' ',
    );
    return { name, kind, presence };
  });
}
