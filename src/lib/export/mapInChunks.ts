const CHUNK_SIZE = 200;

/** Receives the finished share, from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** Maps `items` a chunk at a time and yields to the event loop in between, so that progress can render. */
export async function mapInChunks<Item>(
  items: Item[],
  mapChunk: (chunk: Item[]) => string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const results: string[] = [];
  for (let offset = 0; offset < items.length; offset += CHUNK_SIZE) {
    results.push(mapChunk(items.slice(offset, offset + CHUNK_SIZE)));
    onProgress(Math.min((offset + CHUNK_SIZE) / items.length, 1));
    await new Promise<void>((resolve) => setTimeout(resolve, 0));
  }
  return results;
}
