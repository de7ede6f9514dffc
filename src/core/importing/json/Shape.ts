/** Objects nested deeper than this stay JSON text. */
export const FLATTENED_LEVELS = 12;

/** A key that records have at one place, and what it has been seen to hold. */
export interface Field {
  /** Unique in its shape, for naming things in SQL. */
  id: number;
  path: string[];
  members: Map<string, Field>;
  isColumn: boolean;
}

export interface Sighting {
  path: string[];
  /** False when it held only nulls and objects. */
  hasValue: boolean;
}

/** The keys that a table's records have shown so far. It only ever grows. */
export class Shape {
  readonly root: Field = {
    id: 0,
    path: [],
    members: new Map(),
    isColumn: false,
  };
  /** In the order in which they were first seen. */
  readonly columns: Field[] = [];

  private fieldCount = 1;

  learn(sightings: Sighting[]): void {
    const fields = sightings.map(({ path }) => this.fieldAt(path));

    fields.forEach((field, at) => {
      const needsColumn = sightings[at].hasValue || field.members.size === 0;

      if (needsColumn && !field.isColumn) {
        field.isColumn = true;
        this.columns.push(field);
      }
    });
  }

  private fieldAt(path: string[]): Field {
    return path.reduce((parent, key) => {
      const field = parent.members.get(key) ?? {
        id: this.fieldCount++,
        path: [...parent.path, key],
        members: new Map(),
        isColumn: false,
      };

      parent.members.set(key, field);
      return field;
    }, this.root);
  }
}
