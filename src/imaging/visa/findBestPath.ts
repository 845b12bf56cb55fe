interface PathNode {
  index: number;
  total: number;
  previous: PathNode | null;
}

const getInheritedTotal = (
  node: PathNode,
  index: number,
  stepCost: number,
): number => node.total - stepCost * Math.abs(node.index - index);

/** Returns, for each index, the node of `nodes` that is best after paying for the step to it. */
const listBestPredecessors = (
  nodes: PathNode[],
  stepCost: number,
): PathNode[] => {
  const best = [...nodes];
  const compareNeighbor = (index: number, neighborIndex: number): void => {
    const current = best[index];
    const neighbor = best[neighborIndex];
    if (
      current &&
      neighbor &&
      getInheritedTotal(neighbor, index, stepCost) >
        getInheritedTotal(current, index, stepCost)
    ) {
      best[index] = neighbor;
    }
  };
  // The cost is linear in the distance, so one sweep in each direction is exact.
  for (let index = 1; index < best.length; index += 1)
    compareNeighbor(index, index - 1);
  for (let index = best.length - 2; index >= 0; index -= 1)
    compareNeighbor(index, index + 1);
  return best;
};

/**
 * Picks one index in each row of `scores`, maximizing the sum of the scores less `stepCost` for
 * each unit between the indexes of adjacent rows (the Viterbi algorithm). Rows have one length.
 */
export const findBestPath = (
  scores: number[][],
  stepCost: number,
): number[] => {
  let nodes: PathNode[] = [];
  for (const row of scores) {
    const predecessors = listBestPredecessors(nodes, stepCost);
    nodes = row.map((score, index) => {
      const previous = predecessors[index] ?? null;
      const inherited = previous
        ? getInheritedTotal(previous, index, stepCost)
        : 0;
      return { index, total: inherited + score, previous };
    });
  }
  const path: number[] = [];
  let node =
    nodes.sort((first, second) => second.total - first.total)[0] ?? null;
  for (; node; node = node.previous) path.unshift(node.index);
  return path;
};
