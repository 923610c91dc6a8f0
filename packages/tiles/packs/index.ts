// eslint-disable-next-line @typescript-eslint/triple-slash-reference -- An ambient module cannot be imported.
/// <reference path="./assets.d.ts" />
import world from './world.pmtiles';

/** The packs that ship in the app. To add a region, copy its `.pmtiles` file into this directory and list it here. */
export const BUNDLED_PACKS: number[] = [world];
