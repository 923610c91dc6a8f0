import type * as Sharing from 'expo-sharing';
import type { BaseServices } from '../lib/services/base';
import type { FileSystemModule } from './files';

/** Files go through the cache folder, which the system empties when it needs the space. */
export function createShare(
  { File, Directory, Paths }: FileSystemModule,
  sharing: Pick<typeof Sharing, 'shareAsync'>,
): BaseServices['share'] {
  return async ({ name, mimeType, content }) => {
    // Joined as a path segment, `name` would keep characters such as `[`, which Android's URI parser rejects.
    const file = new File(new Directory(Paths.cache, 'exports').uri + encodeURIComponent(name));
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
  };
}
