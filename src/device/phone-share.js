import { AppState } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { fromByteArray } from 'react-native-quick-base64';
import Share from 'react-native-share';

// Android answers as soon as an app is chosen, before that app has read the file.
const READING_TIME_MS = 60_000;

// It also fails for a folder that is not there. Whatever stays is removed at the next launch.
const remove = (path) => FileSystem.unlink(path).catch(() => {});

function onceInForeground(task) {
  if (AppState.currentState === 'active') return task();

  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;

    subscription.remove();
    task();
  });
}

/** Given bytes, react-native-share writes a file and never deletes it, so this writes and deletes its own. */
export function createPhoneShare() {
  const root = `${Dirs.CacheDir}/shared`;
  const swept = remove(root);
  let shares = 0;

  return {
    text: ({ title, message }) => Share.open({ title, subject: title, message, failOnCancel: false }),

    async file({ name, type, bytes }) {
      shares += 1;

      const folder = `${root}/${shares}`;

      try {
        await swept;
        await FileSystem.mkdir(folder);
        await FileSystem.writeFile(`${folder}/${name}`, fromByteArray(bytes), 'base64');
        await Share.open({ url: `file://${folder}/${name}`, type, failOnCancel: false });
      } finally {
        onceInForeground(() => setTimeout(() => remove(folder), READING_TIME_MS));
      }
    },
  };
}
