import { frameRemoved, frameSelected, projectChanged, undone } from '../../store/projectSlice';
import { disk } from '../helpers/phoneFiles';
import { BLANK_PROJECT, contentOnDisk, startApp } from '../helpers/projects';

let app;
let projectId;

beforeEach(async () => {
  jest.useFakeTimers();
  app = startApp();
  projectId = await app.openNew();
  disk.log = [];
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

const wait = (ms) => jest.advanceTimersByTimeAsync(ms);
const saves = () => disk.logged('move').length;
const framesOnDisk = async () => (await contentOnDisk())[0].frames;

test('saves one second after the last stroke', async () => {
  app.draw(100);
  await wait(900);
  app.draw(200);
  await wait(999);
  expect(saves()).toBe(0);
  await wait(1);
  expect(saves()).toBe(1);
  await wait(60_000);
  expect(saves()).toBe(1);
  expect((await framesOnDisk())[0].strokes).toHaveLength(2);
});

test('in unbroken drawing no stroke waits five seconds, and no save falls under the pen', async () => {
  const savedAt = [Date.now()];
  for (let stroke = 0; stroke < 30; stroke++) {
    app.session.setPenDown(true);
    await wait(700);
    expect(saves()).toBe(savedAt.length - 1);
    app.draw(stroke);
    app.session.setPenDown(false);
    await wait(100);
    if (saves() === savedAt.length) savedAt.push(Date.now());
  }
  expect(savedAt.length).toBeGreaterThan(4);
  savedAt.slice(1).forEach((time, index) => expect(time - savedAt[index]).toBeLessThan(5000));
});

test('a pen that stays down puts the save off for five seconds at most', async () => {
  app.draw(100);
  app.session.setPenDown(true);
  await wait(4999);
  expect(saves()).toBe(0);
  await wait(1);
  expect(saves()).toBe(1);
});

test('closing saves at once and clears the history', async () => {
  app.draw(100);
  await app.workspace.close();
  await app.workspace.open(projectId);
  expect(Object.values(app.state().drawings)[0].strokes).toHaveLength(1);
  expect(app.state().history).toEqual({});
});

test('looking through a project writes nothing', async () => {
  const second = app.addFrame();
  await app.workspace.close();
  disk.log = [];
  await app.workspace.open(projectId);
  app.store.dispatch(frameSelected(second));
  await wait(10_000);
  await app.workspace.close();
  expect(disk.logged('write')).toEqual([]);
});

test('writes only the changed frame and the project file', async () => {
  app.fill(1);
  const second = app.addFrame();
  app.fill(2);
  await app.session.saveNow();
  disk.log = [];
  app.draw(100);
  await app.session.saveNow();
  expect(disk.logged('write')).toEqual([
    expect.stringContaining(`/frames/${second}.`),
    expect.stringContaining('/project.json.tmp'),
  ]);
});

test('turns each stroke into text once, and not in the save', async () => {
  const stringify = jest.spyOn(JSON, 'stringify');
  const strokesTurned = () => stringify.mock.calls.filter(([value]) => value?.points).length;
  for (let stroke = 1; stroke <= 5; stroke++) {
    app.draw(stroke);
    await wait(500);
    expect(strokesTurned()).toBe(stroke);
    await wait(500);
  }
  expect([saves(), strokesTurned()]).toEqual([5, 5]);
  stringify.mockRestore();
});

test('a stroke made during a save gets a save of its own', async () => {
  app.draw(100);
  const saving = app.session.saveNow();
  await Promise.resolve();
  app.draw(200);
  await saving;
  await wait(1000);
  expect(saves()).toBe(2);
  expect((await framesOnDisk())[0].strokes).toHaveLength(2);
});

describe('a full disk', () => {
  beforeEach(async () => {
    disk.full = true;
    app.draw(100);
    app.fill(1);
    await wait(1000);
  });

  test('shows, and the save is tried again until it goes through', async () => {
    await wait(20_000);
    expect(app.state().saveFailed).toBe(true);
    disk.full = false;
    await wait(3000);
    expect(app.state().saveFailed).toBe(false);
    expect((await framesOnDisk())[0]).toMatchObject({ strokes: [{}], fills: [{}] });
  });

  test('keeps the work in memory after the editor is left', async () => {
    const refusal = { problem: 'unsavedWork' };
    await expect(app.workspace.close()).rejects.toMatchObject(refusal);
    await expect(app.workspace.create(BLANK_PROJECT)).rejects.toMatchObject(refusal);
    await app.workspace.open(projectId);
    expect(Object.values(app.state().drawings)[0].strokes).toHaveLength(1);
    disk.full = false;
    await wait(3000);
    expect((await framesOnDisk())[0].strokes).toHaveLength(1);
  });

  test('still lets a project be deleted, for good', async () => {
    await app.workspace.delete(projectId);
    disk.full = false;
    await wait(10_000);
    expect(disk.find('/projects/')).toEqual([]);
    expect(app.state()).toMatchObject({ project: null, saveFailed: false });
  });
});

describe('mask files', () => {
  const removeFills = (frameId) => app.edit(frameId, () => ({ fills: [] }));

  test('go with their fill, and come back with undo', async () => {
    app.fill(1);
    await app.session.saveNow();
    const filled = await framesOnDisk();
    removeFills(app.state().currentFrameId);
    await app.session.saveNow();
    expect(disk.find('/masks/')).toEqual([]);
    app.store.dispatch(undone());
    await app.session.saveNow();
    expect(await framesOnDisk()).toEqual(filled);
  });

  test('leave memory once no undo step needs them', async () => {
    app.fill(1);
    removeFills(app.state().currentFrameId);
    for (let stroke = 0; stroke < 49; stroke++) app.draw(stroke);
    await app.session.saveNow();
    expect(app.session.masks.paths()).toHaveLength(1);
    app.draw(50);
    await app.session.saveNow();
    expect(app.session.masks.paths()).toEqual([]);
  });

  test('stay with a duplicate of the frame or the project when the original goes', async () => {
    const original = app.state().currentFrameId;
    app.fill(1);
    await app.workspace.close();
    const [filled] = await framesOnDisk();

    await app.workspace.open(projectId);
    app.addFrame(app.state().drawings[original]);
    removeFills(original);
    await app.session.saveNow();
    app.store.dispatch(frameRemoved(original));
    await app.workspace.duplicate(projectId, 'Copy');
    await app.workspace.delete(projectId);
    expect(await framesOnDisk()).toEqual([filled]);
    expect(disk.find('/masks/')).toHaveLength(1);
  });
});

test('a trace photo is copied with its project, and goes when it is replaced', async () => {
  const usePhoto = async (imagePath) => {
    await app.session.writeAsset(imagePath, Uint8Array.of(1, 2, 3));
    const transform = { x: 540, y: 540, scale: 1, rotation: 0 };
    app.store.dispatch(
      projectChanged({ trace: { projectId, imagePath, opacity: 0.4, transform } }),
    );
    await app.session.saveNow();
  };
  await usePhoto('trace-first.png');
  await usePhoto('trace-second.png');
  expect(disk.find('/trace-')).toEqual([expect.stringContaining('second.png')]);
  await app.session.writeAsset('trace-unused.png', Uint8Array.of(4));
  await app.workspace.open(await app.workspace.duplicate(projectId, 'Copy'));
  expect(disk.find('unused')).toEqual([]);
  expect([...(await app.session.readAsset('trace-second.png'))]).toEqual([1, 2, 3]);
});
