// What every FileStore must do. Jest runs it on the phone's, and an e2e flow on the browser's.
// Each case gives what it observed, to be compared with `expected`.
export const FILE_STORE_CONTRACT = {
  'reads back text in any script, in folders that it makes': {
    async observe(files) {
      await files.write('a/b/name.json', 'قطة 猫 🐈');
      return files.readText('a/b/name.json');
    },
    expected: 'قطة 猫 🐈',
  },
  'reads back bytes, only those in the view that was written': {
    async observe(files) {
      await files.write('bytes/mask.png', new Uint8Array([9, 0, 255, 128, 9]).subarray(1, 4));
      return [...(await files.readBytes('bytes/mask.png'))];
    },
    expected: [0, 255, 128],
  },
  'leaves nothing of a longer file that it writes over': {
    async observe(files) {
      await files.write('over/file', 'a long text');
      await files.write('over/file', 'short');
      return files.readText('over/file');
    },
    expected: 'short',
  },
  'finds nothing, without failing, where there is nothing': {
    async observe(files) {
      await files.write('some/folder/file', '');
      await files.remove('none/file');
      return [
        await files.readText('none/file'),
        await files.readBytes('some/file'),
        await files.readText('some/folder'),
        await files.hasFile('some/folder'),
        await files.list('none'),
        await files.list('some/folder/file'),
      ];
    },
    expected: [null, null, null, false, [], []],
  },
  'moves a file over another': {
    async observe(files) {
      await files.write('move/old', 'old');
      await files.write('move/new', 'new');
      await files.move('move/new', 'move/old');
      return [await files.list('move'), await files.readText('move/old')];
    },
    expected: [['old'], 'new'],
  },
  'refuses to move a file that is not there': {
    observe: (files) => files.move('gone/from', 'gone/to').catch(() => 'refused'),
    expected: 'refused',
  },
  'lists files and folders, and removes each': {
    async observe(files) {
      for (const path of ['file', 'kept', 'folder/deep/file']) await files.write(`ls/${path}`, '');
      const before = (await files.list('ls/')).sort();
      await files.remove('ls/file');
      await files.remove('ls/folder');
      return [before, await files.list('ls'), await files.hasFile('ls/kept')];
    },
    expected: [['file', 'folder', 'kept'], ['kept'], true],
  },
  'gives an address for a file, and the free space': {
    async observe(files) {
      await files.write('uri/photo.png', new Uint8Array(4));
      return [
        /^(file|blob):/.test(await files.uri('uri/photo.png')),
        (await files.freeBytes()) > 0,
      ];
    },
    expected: [true, true],
  },
  'gives a lock to one holder at a time': {
    async observe(files) {
      const release = await files.lock('one');
      const [second, other] = [await files.lock('one'), await files.lock('other')];
      release();
      return [second === null, other !== null, (await files.lock('one')) !== null];
    },
    expected: [true, true, true],
  },
};
