import { restoreBackup, shareBackup } from '@/lib/transfer/backup';
import { pickTextFile } from '@/lib/transfer/pickTextFile';

import backupFile from '../../fixtures/released/backup-v1.json';
import { setUpTestApp } from '../support/testApp';

const BACKUP_JSON = JSON.stringify(backupFile);

const app = setUpTestApp();

async function exportBackup() {
  await shareBackup();
  const [, json] = app.services.files.shareJsonFile.mock.lastCall;
  return JSON.parse(json);
}

it('backs up exactly what it restored', async () => {
  restoreBackup(BACKUP_JSON);
  expect(await exportBackup()).toEqual(backupFile);
});

it('adds nothing when a backup is restored twice', async () => {
  restoreBackup(BACKUP_JSON);
  restoreBackup(BACKUP_JSON);
  expect(await exportBackup()).toEqual(backupFile);
});

it('changes nothing when the last record of a backup is damaged', async () => {
  const backupBefore = await exportBackup();
  expect(() => restoreBackup(BACKUP_JSON.replace('blueOrange', 'unknown'))).toThrow();
  expect(await exportBackup()).toEqual(backupBefore);
});

it('refuses a picked file that is over the size limit', async () => {
  app.services.files.pickFile.mockResolvedValue({ name: 'positions.csv', bytes: null });
  await expect(pickTextFile()).rejects.toMatchObject({ code: 'tooLarge' });
});
