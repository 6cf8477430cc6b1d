/** Keeps the first item of each series, and every item that belongs to none. */
export function collapseSeries<Item extends { seriesId: string | null }>(items: Item[]): Item[] {
  const seenSeriesIds = new Set<string>();
  return items.filter(({ seriesId }) => {
    if (seriesId === null) return true;
    const isFirst = !seenSeriesIds.has(seriesId);
    seenSeriesIds.add(seriesId);
    return isFirst;
  });
}
