/** Each picked or shared file has a directory of its own, named by its creation time. */
import BlobUtil from 'react-native-blob-util';
import {generateId} from '../../utils/ids';

const MAX_FILE_AGE_MS = 60 * 60_000;

const {fs} = BlobUtil;
const getRootDirectory = () => `${fs.dirs.CacheDir}/handspan-temporary`;

interface TemporaryFile {
  path: string;
  uri: string;
  deleteFile(): Promise<void>;
}

/** Creates the directory. The caller writes the file. */
export async function createTemporaryFile(
  filename: string,
): Promise<TemporaryFile> {
  const directory = `${getRootDirectory()}/${Date.now()}-${generateId()}`;
  const path = `${directory}/${filename}`;
  await fs.mkdir(directory);
  return {
    path,
    uri: `file://${encodeURI(path)}`,
    deleteFile: () => fs.unlink(directory),
  };
}

/** Deletes the files that were shared on Android, or that a killed process left. */
export async function deleteExpiredTemporaryFiles(): Promise<void> {
  const rootDirectory = getRootDirectory();
  const names = (await fs.exists(rootDirectory))
    ? await fs.ls(rootDirectory)
    : [];
  await Promise.all(
    names
      .filter(
        name => Math.abs(Date.now() - parseInt(name, 10)) > MAX_FILE_AGE_MS,
      )
      .map(name => fs.unlink(`${rootDirectory}/${name}`)),
  );
}

export async function deleteAllTemporaryFiles(): Promise<void> {
  if (await fs.exists(getRootDirectory())) {
    await fs.unlink(getRootDirectory());
  }
}
