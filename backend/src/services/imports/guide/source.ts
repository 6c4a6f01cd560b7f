import { diskFile, type FileAddress } from '../files/sourceFile';
import { folderOnDisk, withFolderOf, type GuideFolder } from './folder';

/** Where a worker finds a guide: at a path, with what lies beside it, or in these files alone. */
export type GuideSource = { path: string } | { files: FileAddress[] };

export async function withGuideSource<Result>(
  source: GuideSource,
  use: (folder: GuideFolder) => Promise<Result>,
): Promise<Result> {
  if ('path' in source) return use(await folderOnDisk(source.path));
  const files = await Promise.all(source.files.map(({ path, name }) => diskFile(path, name)));
  return withFolderOf(files, use);
}
