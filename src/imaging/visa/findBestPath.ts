interface PathNode {
  index: number;
  total: number;
  previous: PathNode | null;
}

/** Returns, for each index, the node of `nodes` that is best after paying for the step to it. */
const listBestPredecessors = (
  nodes: PathNode[],
  stepCost: number,
): PathNode[] => {
  const chooseNode = (
    first: PathNode,
    second: PathNode,
    index: number,
  ): PathNode =>
    first.total - stepCost * Math.abs(first.index - index) >
    second.total - stepCost * Math.abs(second.index - index)
      ? first
      : second;
  // The cost is linear in the distance, so one sweep in each direction is exact.
  const best = [...nodes];
  for (const { index } of [...nodes, ...[...nodes].reverse()]) {
    const candidates = best.slice(Math.max(0, index - 1), index + 2);
    best[index] = candidates.reduce((first, second) =>
      chooseNode(first, second, index),
    );
  }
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
        ? previous.total - stepCost * Math.abs(previous.index - index)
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
