import { grantedExport, mayAddProject } from '../../services/billing/gates';

const everything = { maxSide: 1920, transparent: true };

test('only the first project is free', () => {
  expect([0, 1, 5].map((count) => mayAddProject(false, count))).toEqual([true, false, false]);
  expect(mayAddProject(true, 500)).toBe(true);
});

test.each(['mp4', 'gif'])('a free %s is capped and marked, whatever is asked for', (format) => {
  expect(grantedExport(false, { ...everything, format })).toEqual({
    maxSide: 720,
    watermark: true,
    transparent: false,
  });
});

test.each(['apng', 'png_zip', 'pdf'])('%s needs Pro', (format) => {
  expect(grantedExport(false, { ...everything, format })).toBeNull();
  expect(grantedExport(true, { ...everything, format })).toMatchObject({
    maxSide: 1920,
    watermark: false,
  });
});
