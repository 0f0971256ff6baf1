/** A smaller piece of network is a platform, a courtyard or a mapping error, not an island. */
const MIN_COMPONENT_LENGTH_M = 1000;

/** Union-find over node indexes, with the total edge length of each connected component. */
export class ComponentFinder {
  private readonly parents: Int32Array;
  private readonly lengthsM: Float64Array;
  private maxLengthM = 0;

  constructor(nodeCount: number) {
    this.parents = new Int32Array(nodeCount).map((_, index) => index);
    this.lengthsM = new Float64Array(nodeCount);
  }

  addEdge(startNode: number, endNode: number, lengthM: number): void {
    const startRoot = this.findRoot(startNode);
    const endRoot = this.findRoot(endNode);
    const root = this.getLengthM(startRoot) > this.getLengthM(endRoot) ? startRoot : endRoot;
    const totalLengthM =
      lengthM + this.getLengthM(startRoot) + (startRoot === endRoot ? 0 : this.getLengthM(endRoot));
    this.parents[startRoot] = root;
    this.parents[endRoot] = root;
    this.lengthsM[root] = totalLengthM;
    this.maxLengthM = Math.max(this.maxLengthM, totalLengthM);
  }

  /** The id of the node's component, or null if it is small and is not the largest. */
  findRoutableComponent(node: number): number | null {
    const root = this.findRoot(node);
    return this.getLengthM(root) >= Math.min(MIN_COMPONENT_LENGTH_M, this.maxLengthM) ? root : null;
  }

  private getLengthM(root: number): number {
    return this.lengthsM[root] ?? 0;
  }

  private getParent(node: number): number {
    return this.parents[node] ?? node;
  }

  private findRoot(startNode: number): number {
    let node = startNode;
    while (this.getParent(node) !== node) {
      const grandparent = this.getParent(this.getParent(node));
      this.parents[node] = grandparent;
      node = grandparent;
    }
    return node;
  }
}
