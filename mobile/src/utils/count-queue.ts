/** Counts a paged queue. `countText` is such as "30+" while more pages remain. */
export function countQueue(queue: { data: unknown[] | undefined; hasMore: boolean }) {
  const count = queue.data?.length ?? 0;
  return { count, countText: queue.hasMore ? `${count}+` : String(count) };
}
