// A page of rows is `{ [id]: row }`. One of a long table that has not changed since the store was opened is a `LatePage`,
// which stays on the disk until it is needed: reading them all would hold up a large event's launch.

export class LatePage {
  #readText;
  #rows;
  #onFailure;

  constructor(readText, onFailure) {
    this.#readText = readText;
    this.#onFailure = onFailure;
  }

  get isRead() {
    return Boolean(this.#rows);
  }

  /** Call before its key is removed. A failed write puts the page back, and a covered screen may still show it. */
  leaveDisk() {
    let text;

    try {
      if (!this.#rows) text = this.#readText();
    } catch {
      // One that cannot be read must still be able to go.
    }

    this.#readText = () => text;
  }

  open() {
    try {
      return (this.#rows ??= JSON.parse(this.#readText()));
    } catch (error) {
      throw this.#onFailure(error);
    }
  }
}

export const openPage = (page) => (page instanceof LatePage ? page.open() : page);

export const isUnread = (page) => page instanceof LatePage && !page.isRead;
