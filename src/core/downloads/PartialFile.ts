import type { Files } from '../../ports/Files';
import { readText } from '../common/readText';

interface Note {
  /** Names the version of the object. Without one, nothing can be resumed. */
  validator: string | null;
  /** Where in the object the incoming file starts. Null when it is not part of it. */
  incomingStart: number | null;
}

const NOTE_MAX_BYTES = 16_384;

/**
 * A download on disk. Each reply lands in its own file, and joins the bytes
 * kept so far only when it is known to continue them, so an error page or a
 * changed object can never be spliced in.
 */
export class PartialFile {
  readonly kept: string;
  readonly incoming: string;
  private readonly notePath: string;
  private note: Note = { validator: null, incomingStart: null };

  constructor(
    private readonly files: Files,
    private readonly folder: string,
  ) {
    this.kept = `${folder}/kept`;
    this.incoming = `${folder}/incoming`;
    this.notePath = `${folder}/note.json`;
  }

  /** Picks up whatever an earlier attempt left, even one that was killed. */
  async resumePoint(): Promise<{ bytes: number; validator: string } | null> {
    await this.files.makeFolder(this.folder);
    if (await this.files.stat(this.notePath)) {
      this.note = JSON.parse(
        await readText(this.files, this.notePath, NOTE_MAX_BYTES),
      );
    }

    const bytes = await this.settle();
    const { validator } = this.note;
    return bytes > 0 && validator ? { bytes, validator } : null;
  }

  /** Records that the incoming file holds the object from `start` on. */
  async accept(start: number, validator: string | null): Promise<void> {
    if (start === 0) {
      await this.files.remove(this.kept);
    }
    await this.write({ validator, incomingStart: start });
  }

  /** Keeps an accepted incoming file and drops any other. Gives the size kept. */
  async settle(): Promise<number> {
    const keptSize = await this.sizeOf(this.kept);
    const continues = this.note.incomingStart === keptSize;

    if (continues && (await this.files.stat(this.incoming))) {
      await (keptSize === 0
        ? this.files.move(this.incoming, this.kept)
        : this.files.appendFile(this.kept, this.incoming));
    }

    await this.files.remove(this.incoming);
    await this.write({ ...this.note, incomingStart: null });
    return this.sizeOf(this.kept);
  }

  incomingSize(): Promise<number> {
    return this.sizeOf(this.incoming);
  }

  async lastTried(): Promise<number> {
    return (await this.files.stat(this.notePath))?.mtime ?? 0;
  }

  discard(): Promise<void> {
    return this.files.remove(this.folder);
  }

  private async sizeOf(path: string): Promise<number> {
    return (await this.files.stat(path))?.size ?? 0;
  }

  private async write(note: Note): Promise<void> {
    const draft = `${this.notePath}.draft`;

    await this.files.writeText(draft, JSON.stringify(note));
    await this.files.move(draft, this.notePath);
    this.note = note;
  }
}
