// ESLint's no-cycle rule compares files. This compares feature directories.
import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join, sep } from 'node:path';
import ts from 'typescript';

const FEATURE_ROOTS = ['app/src/features', 'server/src/features'];
const SOURCE_FILE = /(?<!\.test)\.tsx?$/;

type ImportGraph = Map<string, Set<string>>;

function getFeatureName(relativePath: string): string {
  return relativePath.split(sep)[0] ?? '';
}

function readImportGraph(rootDirectory: string): ImportGraph {
  const graph: ImportGraph = new Map();
  const paths = readdirSync(rootDirectory, {
    recursive: true,
    encoding: 'utf8',
  });
  for (const path of paths.filter((path) => SOURCE_FILE.test(path))) {
    const feature = getFeatureName(path);
    const source = readFileSync(join(rootDirectory, path), 'utf8');
    const importedFeatures = ts
      .preProcessFile(source)
      .importedFiles.map(({ fileName }) =>
        getFeatureName(join(dirname(path), fileName)),
      )
      .filter((name) => name !== feature);
    graph.set(
      feature,
      new Set([...(graph.get(feature) ?? []), ...importedFeatures]),
    );
  }
  return graph;
}

function findCycle(
  graph: ImportGraph,
  feature: string,
  ancestors: string[] = [],
): string[] | undefined {
  if (ancestors.includes(feature)) {
    return [...ancestors.slice(ancestors.indexOf(feature)), feature];
  }
  return [...(graph.get(feature) ?? [])]
    .map((dependency) => findCycle(graph, dependency, [...ancestors, feature]))
    .find(Boolean);
}

for (const rootDirectory of FEATURE_ROOTS) {
  const graph = readImportGraph(rootDirectory);
  const cycle = [...graph.keys()]
    .map((feature) => findCycle(graph, feature))
    .find(Boolean);
  if (cycle) {
    console.error(`Import cycle in ${rootDirectory}: ${cycle.join(' -> ')}`);
    process.exitCode = 1;
  }
}
