import {AppError} from '../../model/errors/AppError';
import type {Crs} from '../../model/projections/crs';
import {
  formatProjectionLine,
  getNameKey,
  getUserCrsIdPrefix,
  isValidProjectionName,
  parseFileLine,
  type ProjectionEntry,
} from '../../model/projections/projectionsFile';
import {filterByQuery, getSearchText} from '../../model/projections/searchProjections';
import {
  findProjectionEntry,
  formatCrsTexts,
  isBundledProjectionName,
  listProjectionCategories,
  readProjectionsFile,
  resolveProjectionEntry,
  searchProjections,
  type CrsTexts,
  type ProjectionCategory,
  type ProjectionImport,
  type ProjectionQuery,
} from '../../model/protocol/projections';
import type {PickedFile} from '../../services/documentPicker';
import {assertPickAcceptable, copyPickedFiles} from '../../storage/pickedFiles';
import {withTemporaryDirectory} from '../../storage/temporaryDirectory';
import {readUserProjections, writeUserProjections} from '../../storage/userProjectionsFile';
import {defineAppStore} from '../context';
import {findWorkspaceUsingCrs} from './findWorkspaceUsingCrs';

/** `ProjectionQuery.category` of the user's file. No bundled category has this name. */
export const USER_CATEGORY = 'user';

export interface SearchResult {
  entries: ProjectionEntry[];
  totalCount: number;
}

interface ProjectionsState {
  /** Null until `load` has succeeded. */
  categories: ProjectionCategory[] | null;
  userEntries: ProjectionEntry[];
  load(): Promise<void>;
  /** The user's projections come first; `limit` applies to the bundled ones. */
  search(query: ProjectionQuery, limit: number): Promise<SearchResult>;
  resolveEntry(entry: ProjectionEntry): Promise<Crs>;
  /** Returns the user's projection that equals a file's system without an EPSG code, or else `crs`. */
  matchUserCrs(crs: Crs): Promise<Crs>;
  getTexts(crs: Crs): Promise<CrsTexts>;
  /** Rejects a name that is malformed or taken. */
  checkName(name: string): Promise<void>;
  add(name: string, definition: string): Promise<void>;
  /** Rejects while a layer of any workspace has the projection. */
  remove(name: string): Promise<void>;
  /** Opens the system picker. Resolves to null when the user cancels it. */
  importFile(): Promise<ProjectionImport | null>;
}

function parseEntries(text: string): ProjectionEntry[] {
  return text
    .split('\n')
    .map(parseFileLine)
    .filter(line => line.type === 'projection')
    .map(({name, epsg, definition}) => ({name, epsg, definition, isUserDefined: true}));
}

function appendEntries(text: string, entries: ProjectionEntry[]): string {
  const lines = entries.map(entry => formatProjectionLine({...entry, attributes: {}}));
  return `${[text.trimEnd(), ...lines].join('\n')}\n`;
}

function hasName(lineText: string, name: string): boolean {
  const line = parseFileLine(lineText);
  return line.type === 'projection' && line.name === name;
}

export const projectionsStore = defineAppStore<ProjectionsState>((context, set, get) => {
  const {engine} = context;
  const {files, documentPicker} = context.services;
  let pendingAccess: Promise<unknown> = Promise.resolve();

  /** Reads the user's file and saves what `change` makes of it. Calls take turns. */
  function updateFile(change: (text: string) => Promise<string> | string): Promise<void> {
    const access = pendingAccess.then(async () => {
      const text = await readUserProjections(files);
      set({userEntries: parseEntries(text)});
      const changedText = await change(text);
      if (changedText !== text) {
        await writeUserProjections(files, changedText);
        set({userEntries: parseEntries(changedText)});
      }
    });
    pendingAccess = Promise.allSettled([access]);
    return access;
  }

  async function importPickedFile(
    pickedFile: PickedFile,
    directory: string,
  ): Promise<ProjectionImport> {
    assertPickAcceptable([pickedFile]);
    const [file] = await copyPickedFiles(files, [pickedFile], directory);
    let result: ProjectionImport = {entries: [], skippedLines: []};
    await updateFile(async text => {
      const userNames = get().userEntries.map(entry => entry.name);
      result = await engine.call(readProjectionsFile, {file, userNames});
      return appendEntries(text, result.entries);
    });
    return result;
  }

  return {
    categories: null,
    userEntries: [],

    async load() {
      if (!get().categories) {
        const [categories] = await Promise.all([
          engine.call(listProjectionCategories, {}),
          updateFile(text => text),
        ]);
        set({categories});
      }
    },

    async search(query, limit) {
      await get().load();
      const includesUser = query.category === null || query.category === USER_CATEGORY;
      const userMatches = includesUser
        ? filterByQuery(get().userEntries, query.text, getSearchText)
        : [];
      const {entries, totalCount} = await engine.call(searchProjections, {...query, limit});
      return {entries: [...userMatches, ...entries], totalCount: userMatches.length + totalCount};
    },

    resolveEntry: entry => engine.call(resolveProjectionEntry, {entry}),
    getTexts: crs => engine.call(formatCrsTexts, {crs}),

    async matchUserCrs(crs) {
      if (crs.epsg !== null || crs.kind !== 'projected') {
        return crs;
      }
      const entries = parseEntries(await readUserProjections(files));
      const isUserCrs = entries.some(({name}) => crs.id.startsWith(getUserCrsIdPrefix(name)));
      if (isUserCrs || entries.length === 0) {
        return crs;
      }
      const entry = await engine.call(findProjectionEntry, {crs, entries});
      return entry ? {...(await get().resolveEntry(entry)), coordSys: crs.coordSys} : crs;
    },

    async checkName(name) {
      if (!isValidProjectionName(name)) {
        throw new AppError('projectionNameInvalid', `invalid projection name: name=${name}`);
      }
      const isUserName = get().userEntries.some(
        entry => getNameKey(entry.name) === getNameKey(name),
      );
      if (isUserName || (await engine.call(isBundledProjectionName, {name}))) {
        throw new AppError('projectionNameTaken', `projection name is taken: name=${name}`, {
          name: name.trim(),
        });
      }
    },

    add: (name, definition) =>
      updateFile(async text => {
        const entry = {name: name.trim(), epsg: null, definition, isUserDefined: true};
        await get().checkName(name);
        const changedText = appendEntries(text, [entry]);
        // The definition is checked as it will be read back, on one line.
        await get().resolveEntry(parseEntries(changedText).slice(-1)[0]);
        return changedText;
      }),

    async remove(name) {
      const workspace = await findWorkspaceUsingCrs(context, getUserCrsIdPrefix(name));
      if (workspace) {
        throw new AppError(
          'projectionInUse',
          `projection is in use: name=${name}, workspace=${workspace}`,
          {name, workspace},
        );
      }
      await updateFile(text =>
        text
          .split('\n')
          .filter(line => !hasName(line, name))
          .join('\n'),
      );
    },

    async importFile() {
      const pickedFiles = await documentPicker.pickFiles({startDirectory: null});
      try {
        return pickedFiles.length === 0
          ? null
          : await withTemporaryDirectory(files, directory =>
              importPickedFile(pickedFiles[0], directory),
            );
      } finally {
        await documentPicker.releaseFiles(pickedFiles);
      }
    },
  };
});
