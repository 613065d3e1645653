import type { FileStore } from './FileStore';
import { CACHE_FOLDER, PROJECT_FILE, TEMPORARY_PROJECT_FILE, UNLISTED_PROJECT_FILE } from './paths';
import { parseProject, stringifyProject } from './projectFormat';
import type { StoredProject } from './projectFormat';

/** One project's files. Whatever is cut off, the project file names only files that are whole. */
export class ProjectFolder {
  constructor(
    private readonly files: FileStore,
    readonly id: string,
  ) {}

  readText(path: string): Promise<string | null> {
    return this.files.readText(this.at(path));
  }

  readBytes(path: string): Promise<Uint8Array | null> {
    return this.files.readBytes(this.at(path));
  }

  write(path: string, content: string | Uint8Array): Promise<void> {
    return this.files.write(this.at(path), content);
  }

  list(path: string): Promise<string[]> {
    return this.files.list(this.at(path));
  }

  uri(path: string): Promise<string> {
    return this.files.uri(this.at(path));
  }

  /** For files that nothing refers to. One that won't go only wastes room until the next sweep. */
  async discard(paths: Iterable<string>): Promise<void> {
    await Promise.allSettled([...paths].map((path) => this.files.remove(this.at(path))));
  }

  /** Null for what a cut-off create or delete left. Throws if it won't open, and writes nothing. */
  async readProject(): Promise<StoredProject | null> {
    const text = await this.readText(PROJECT_FILE);
    if (text !== null) return parseProject(text, this.id);
    const names = await this.list('');
    if (names.includes(UNLISTED_PROJECT_FILE)) return null;
    if (names.every((name) => name === CACHE_FOLDER)) return null;
    // The second look at the project file is for a save that another tab has just finished.
    const moved = await this.readText(TEMPORARY_PROJECT_FILE);
    return parseProject(moved ?? (await this.readText(PROJECT_FILE)), this.id);
  }

  /** The moment at which a save takes effect. The files it names must be written already. */
  async commit(project: StoredProject): Promise<void> {
    // After a move that was cut off, the temporary file is the only copy, and can't be written over.
    if (!(await this.has(PROJECT_FILE)) && (await this.has(TEMPORARY_PROJECT_FILE))) {
      await this.move(TEMPORARY_PROJECT_FILE, PROJECT_FILE);
    }
    await this.write(TEMPORARY_PROJECT_FILE, stringifyProject(project));
    await this.move(TEMPORARY_PROJECT_FILE, PROJECT_FILE);
  }

  /** The project appears only once `writeFiles` has ended. */
  async create(project: StoredProject, writeFiles: () => Promise<void>): Promise<void> {
    await this.write(UNLISTED_PROJECT_FILE, stringifyProject(project));
    await writeFiles();
    await this.move(UNLISTED_PROJECT_FILE, PROJECT_FILE);
  }

  /** Begins with a rename, which takes effect at once and works on a full disk. */
  async delete(): Promise<void> {
    const names = await this.list('');
    const listed = [UNLISTED_PROJECT_FILE, PROJECT_FILE, TEMPORARY_PROJECT_FILE].find((name) =>
      names.includes(name),
    );
    if (listed && listed !== UNLISTED_PROJECT_FILE) await this.move(listed, UNLISTED_PROJECT_FILE);
    for (const name of names) {
      if (name !== UNLISTED_PROJECT_FILE) await this.files.remove(this.at(name));
    }
    await this.files.remove(this.id);
  }

  private has(path: string): Promise<boolean> {
    return this.files.hasFile(this.at(path));
  }

  private move(from: string, to: string): Promise<void> {
    return this.files.move(this.at(from), this.at(to));
  }

  private at(path: string): string {
    return `${this.id}/${path}`;
  }
}
