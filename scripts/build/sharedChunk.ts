import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const CHUNKS = '_expo/static/js/web';

interface Module {
  code: string;
  needs: number[];
}

/** Metro writes each module as `__d(function…,id,dependencies);`, from the start of a line. */
function modulesIn(chunk: string): Map<number, Module> {
  const modules = [...chunk.matchAll(/^__d\([^]*?\},(\d+),(\[[\d,nul]*\]|\{".*\})\);$/gm)];
  return new Map(
    modules.map(([code, id, needs]) => [
      Number(id),
      { code, needs: Object.values(JSON.parse(needs!)).filter((need) => typeof need === 'number') },
    ]),
  );
}

function sharedCodeFor(chunk: string, shared: ReadonlyMap<number, Module>): string[] {
  const needed = new Set([...modulesIn(chunk).values()].flatMap(({ needs }) => needs));
  for (const id of needed) shared.get(id)?.needs.forEach((need) => needed.add(need));
  return [...needed].flatMap((id) => shared.get(id)?.code ?? []);
}

/**
 * Expo loads whatever two later chunks share with the page. This gives each of them its own copy instead,
 * so that the start pays for none of it. Metro ignores a module that it has already.
 */
export function spreadSharedChunk(outDir: string): void {
  const folder = join(outDir, CHUNKS);
  const files = readdirSync(folder).filter((file) => file.endsWith('.js'));
  const sharedFile = files.find((file) => file.startsWith('__common-'))!;
  const shared = modulesIn(readFileSync(join(folder, sharedFile), 'utf8'));
  // Browsers keep a chunk for good, so its name has to change with the shared code too.
  const renamed = (text: string): string =>
    text.replace(/(?<=-)[0-9a-f]{32}(?=\.js)/g, (hash) =>
      createHash('md5')
        .update(hash + sharedFile)
        .digest('hex'),
    );

  for (const file of files) {
    const path = join(folder, file);
    const chunk = readFileSync(path, 'utf8');
    rmSync(path);
    if (file === sharedFile) continue;
    writeFileSync(renamed(path), renamed([chunk, ...sharedCodeFor(chunk, shared)].join('\n')));
    if (existsSync(`${path}.map`)) renameSync(`${path}.map`, renamed(`${path}.map`));
  }
  const page = join(outDir, 'index.html');
  writeFileSync(
    page,
    renamed(readFileSync(page, 'utf8').replace(/<script src="[^"]*__common-.*?<\/script>/, '')),
  );
}
