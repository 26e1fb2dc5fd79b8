/** The app's own code reads a workspace archive, so this check runs in Node. */
import {cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ENGINE_BUILD_DIRECTORY} from '../../scripts/engineBuildDirectory';
import {getWorkspaceDirectory} from '../../src/model/paths';
import {readArchive} from '../../src/storage/archive/readArchive';
import {listTarEntries, writeTarFile} from '../../src/storage/archive/tarFile';
import {writeArchive} from '../../src/storage/archive/writeArchive';
import {Catalog} from '../../src/storage/Catalog';
import {withTemporaryDirectory} from '../../src/storage/temporaryDirectory';
import {WorkspaceRepository} from '../../src/storage/WorkspaceRepository';
import {createNodeServices, type NodeServices} from '../node/createNodeServices';
import {checkMutations} from './checkMutation';
import type {Files} from './damageFiles';

const STORED_DATA = path.resolve(__dirname, '../../__tests__/fixtures/storedData/version1');
const TAR_NAME = 'archive.tar';

/** Moves the stored workspace into an archive. Returns the tar file, and its members by name. */
async function exportStoredWorkspace(
  services: NodeServices,
  catalog: Catalog,
): Promise<{tar: Files; members: Files}> {
  const {files} = services;
  const [{id, name}] = await catalog.listWorkspaces();
  const repository = await WorkspaceRepository.open(services, id);
  return withTemporaryDirectory(files, async directory => {
    const tarPath = await writeArchive(
      services,
      repository,
      {name, signCatalogs: []},
      directory,
      {},
    );
    await repository.close();
    await catalog.deleteWorkspace(id);
    const bytes = new Uint8Array(readFileSync(files.getAbsolutePath(tarPath)));
    // The other members are copied without being parsed.
    const [manifest, database] = (await listTarEntries(files, tarPath)) ?? [];
    const members = [manifest, database].map(entry => [
      entry.name,
      bytes.subarray(entry.offset, entry.offset + entry.size),
    ]);
    return {tar: {[TAR_NAME]: bytes}, members: Object.fromEntries(members)};
  });
}

/** Imports a tar file, or members that it packs into one, and returns the number of layers. */
function importArchive(services: NodeServices, catalog: Catalog, contents: Files): Promise<number> {
  const {files} = services;
  return withTemporaryDirectory(files, async directory => {
    const members = Object.entries(contents).map(([name, bytes]) => {
      writeFileSync(files.getAbsolutePath(`${directory}/${name}`), bytes);
      return {name, path: `${directory}/${name}`, size: bytes.length};
    });
    const archive = {name: TAR_NAME, path: `${directory}/${TAR_NAME}`};
    if (!(TAR_NAME in contents)) {
      await writeTarFile(files, archive.path, members, () => {});
    }
    await readArchive(services, catalog, archive, {saveSignCatalogs: async () => {}});
    const [{id, layerCount}] = await catalog.listWorkspaces();
    await catalog.deleteWorkspace(id);
    return layerCount;
  });
}

/**
 * Damages the tar file for even seeds, and its manifest or database for odd ones. The gzip layer
 * is left out, since its checksum would stop every damaged copy before our code saw it.
 */
export async function checkArchiveMutations(seeds: number[]): Promise<string[]> {
  const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'mensula-mutation-'));
  const dataDirectory = path.join(rootDirectory, 'data');
  cpSync(STORED_DATA, dataDirectory, {recursive: true});
  const services = createNodeServices(dataDirectory, {engineDirectory: ENGINE_BUILD_DIRECTORY});
  const catalog = new Catalog(services);
  const read = (contents: Files) => importArchive(services, catalog, contents);
  const {tar, members} = await exportStoredWorkspace(services, catalog);
  const evenSeeds = seeds.filter(seed => seed % 2 === 0);
  const oddSeeds = seeds.filter(seed => seed % 2 === 1);
  const problems = [
    ...(await checkMutations({files: tar, hasEndMark: true, read}, evenSeeds)),
    ...(await checkMutations({files: members, hasEndMark: true, read}, oddSeeds)),
  ];
  const orphanNames = readdirSync(path.join(dataDirectory, getWorkspaceDirectory('')));
  await catalog.close();
  rmSync(rootDirectory, {recursive: true});
  return [...problems, ...orphanNames.map(name => `a refused archive left a directory: ${name}`)];
}
