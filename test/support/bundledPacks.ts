import { createBundledTiles } from '@bikeskilog/mobile/src/device/bundledTiles';

/** The phone's pack reader over fakes of expo-asset and expo-file-system, with `packs` in a read-only app bundle. */
export function createPhonePacks(packs: Uint8Array[]) {
  const reports: unknown[] = [];
  const assets = {
    fromModule: (assetId: number) => ({ downloadAsync: async () => ({ localUri: `file:///bundle/${assetId}` }) }),
  };
  class File {
    constructor(private readonly uri: string) {}
    open(mode = 'rw') {
      if (mode !== 'r') throw new Error(`${this.uri} is not writable`);
      const content = packs[Number(this.uri.split('/').at(-1))];
      return {
        offset: 0,
        close() {},
        readBytes(length: number) {
          const bytes = content.subarray(this.offset, this.offset + length);
          this.offset += bytes.length;
          return bytes;
        },
      };
    }
  }
  const tiles = createBundledTiles(assets, { File, FileMode: { ReadOnly: 'r' } }, [...packs.keys()], {
    report: (error) => void reports.push(error),
  });
  return { tiles, reports };
}
