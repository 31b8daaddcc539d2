import { compareTimeRanges, doTimeRangesOverlap, type TimeRange } from '../time/wallClockTime';

/** The day's column is divided into `subcolumnCount` equal parts, and `block` occupies one of them. */
export interface BlockLayout<Block> {
  block: Block;
  subcolumnIndex: number;
  subcolumnCount: number;
}

/** Returns the groups of `blocks` that are connected through overlaps, sorted by start. */
function groupOverlappingBlocks<Block extends TimeRange>(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of [...blocks].sort(compareTimeRanges)) {
    const lastGroup = groups.at(-1);
    if (lastGroup?.some((other) => doTimeRangesOverlap(block, other))) lastGroup.push(block);
    else groups.push([block]);
  }
  return groups;
}

function layOutGroup<Block extends TimeRange>(group: Block[]): BlockLayout<Block>[] {
  const lastBlockBySubcolumn: Block[] = [];
  const assignments = group.map((block) => {
    const freeIndex = lastBlockBySubcolumn.findIndex(({ end }) => end <= block.start);
    const subcolumnIndex = freeIndex === -1 ? lastBlockBySubcolumn.length : freeIndex;
    lastBlockBySubcolumn[subcolumnIndex] = block;
    return { block, subcolumnIndex };
  });
  return assignments.map((assignment) => ({ ...assignment, subcolumnCount: lastBlockBySubcolumn.length }));
}

/** Positions overlapping `blocks` side by side, in as few subcolumns as possible. The result is sorted by start. */
export function layOutBlocks<Block extends TimeRange>(blocks: readonly Block[]): BlockLayout<Block>[] {
  return groupOverlappingBlocks(blocks).flatMap(layOutGroup);
}
