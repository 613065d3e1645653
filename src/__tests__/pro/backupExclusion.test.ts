import { readFileSync } from 'node:fs';
import { PROJECTS_FOLDER } from '../../services/storage/paths';

test('the folder that iOS is told not to back up is the one that holds the projects', () => {
  const swift = readFileSync('modules/backup-exclusion/ios/BackupExclusionModule.swift', 'utf8');
  expect(swift).toContain(`documentsDirectory.appendingPathComponent("${PROJECTS_FOLDER}"`);
});
