/** Union-find with path compression. A key that was never merged is a set of its own. */
export class DisjointSets<Key> {
  private readonly parents = new Map<Key, Key>();

  findRoot(key: Key): Key {
    const descendants: Key[] = [];
    let root = key;
    for (let parent = this.parents.get(root); parent !== undefined;) {
      descendants.push(root);
      root = parent;
      parent = this.parents.get(root);
    }
    for (const descendant of descendants) this.parents.set(descendant, root);
    return root;
  }

  mergeSets(left: Key, right: Key): void {
    const leftRoot = this.findRoot(left);
    const rightRoot = this.findRoot(right);
    if (leftRoot !== rightRoot) this.parents.set(rightRoot, leftRoot);
  }
}
