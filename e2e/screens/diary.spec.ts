import { shiftDate } from '../../apps/mobile/src/time/calendar-date';
import { getZagrebDate } from '../../apps/mobile/src/time/zagreb-time';
import {
  createBackupText,
  createDiaryRows,
  createSeasonEntries,
  getMonthKey,
} from '../../apps/mobile/test/diary-fixtures';
import { captureScreen } from '../support/capture-screen';
import { pickFile } from '../support/diary';

const today = getZagrebDate(Date.now());
const entries = createSeasonEntries(today, 100).filter((_, index) => index % 13 !== 4);
const fullStorage = createDiaryRows(entries);
const corruptStorage = { ...fullStorage, [getMonthKey(today)]: '[{"id":' };
const formPath = `/diary-entry/${today}`;

const getButton = (page, name) => page.getByRole('button', { name }).last();

/** `interact` brings the state on screen, and `getExpectedText` names a text that it shows. */
function captureDiary(name, { path = '/diary', storage = fullStorage, interact }, getExpectedText) {
  captureScreen(name, {
    path,
    storage,
    preferences: { followedAllergenIds: ['ragweed', 'grasses', 'birch'] },
    show: async ({ page, text }) => {
      await page.waitForLoadState('networkidle');
      await interact?.(page, text.diary, text.common);
      await page.getByText(getExpectedText(text.diary)).last().waitFor();
    },
  });
}

const chooseScore = (page, text) => page.getByRole('radio', { name: text.score[3] }).click();

captureDiary('diary', {}, (text) => text.earlier.title);
captureDiary('diary-empty', { storage: {} }, (text) => text.empty.title);
captureDiary(
  'diary-first-entry',
  { storage: {}, interact: chooseScore },
  (text) => text.today.addDetails,
);
captureDiary(
  'diary-months',
  { interact: (page) => page.locator('[aria-expanded]').last().click() },
  (text) => text.patterns.title,
);
captureDiary('diary-corrupt', { storage: corruptStorage }, (text) => text.storage.repair);

captureDiary('diary-form-new', { path: formPath, storage: {} }, (text) => text.form.save);
captureDiary(
  'diary-form-edit',
  { path: `/diary-entry/${shiftDate(today, -1)}` },
  (text) => text.delete.action,
);
captureDiary(
  'diary-form-invalid',
  {
    path: '/diary-entry/2020-05-04',
    interact: async (page, text) => {
      await page.getByRole('textbox').fill('Sneezing all day. '.repeat(29));
      await getButton(page, text.form.save).click();
    },
  },
  (text) => text.form.scoreRequired,
);
captureDiary(
  'diary-form-discard',
  {
    path: formPath,
    storage: {},
    interact: async (page, text, commonText) => {
      await chooseScore(page, text);
      await getButton(page, commonText.action.close).click();
    },
  },
  (text) => text.discard.title,
);
captureDiary(
  'diary-form-future',
  { path: `/diary-entry/${shiftDate(today, 3)}` },
  (text) => text.form.futureDate.title,
);

captureDiary('diary-patterns', { path: '/diary-patterns' }, (text) => text.patterns.disclaimer);
captureDiary(
  'diary-patterns-90',
  { path: '/diary-patterns', interact: (page) => page.getByRole('radio', { name: '90' }).click() },
  (text) => text.patterns.disclaimer,
);
captureDiary(
  'diary-patterns-few',
  { path: '/diary-patterns', storage: createDiaryRows(entries.slice(-2)) },
  (text) => text.patterns.tooFewDays,
);
captureDiary(
  'diary-patterns-empty',
  { path: '/diary-patterns', storage: {} },
  (text) => text.patterns.emptyTitle,
);

captureDiary('diary-export', { path: '/diary-export' }, (text) => text.report.share);
captureDiary(
  'diary-export-date',
  {
    path: '/diary-export',
    interact: (page, text) => getButton(page, text.report.startDate).click(),
  },
  (text) => text.report.startDate,
);
captureDiary(
  'diary-export-incomplete',
  {
    path: '/diary-export',
    storage: corruptStorage,
    interact: (page, text) => getButton(page, text.backup.save).click(),
  },
  (text) => text.backup.incompleteTitle,
);

const importFile = (content) => (page, text) =>
  pickFile(page, getButton(page, text.import.action), content);

captureDiary(
  'diary-import-preview',
  {
    path: '/diary-export',
    interact: importFile(createBackupText(createSeasonEntries(today, 140))),
  },
  (text) => text.import.title,
);
captureDiary(
  'diary-import-error',
  { path: '/diary-export', interact: importFile('{"format":') },
  (text) => text.import.errorTitle,
);
captureDiary(
  'diary-import-nothing-new',
  {
    path: '/diary-export',
    interact: importFile(createBackupText(createSeasonEntries(shiftDate(today, 1), 3))),
  },
  (text) => text.import.nothingNewTitle,
);

captureDiary(
  'diary-erase',
  { path: '/more', interact: (page, text) => getButton(page, text.erase.action).click() },
  (text) => text.erase.title,
);
