import { screen } from '@testing-library/react-native';
import type { ImportPlan } from '../../src/domain/api';
import { buildImportPlan } from '../factories/manager';
import { pressButton } from '../support/interactions';
import { openConsoleTab, waitForRequestBody } from './consoleSteps';

const IMPORT_ROUTE = 'POST /buildings/:id/resident-imports';
const PREVIEW_ROUTE = `${IMPORT_ROUTE}/preview`;
const FILE_CONTENT = '307,Priya Nair,priya@example.com';

async function previewFile(plan: ImportPlan) {
  const { platform, server } = await openConsoleTab('Residents');
  server.stub(PREVIEW_ROUTE, plan);
  server.stub(IMPORT_ROUTE, plan);
  platform.documentPicker.pickCsvFile.mockResolvedValue({
    name: 'residents.csv',
    appendToFormData: (formData: FormData, fieldName: string) =>
      formData.append(fieldName, FILE_CONTENT),
  });
  await pressButton('Import residents');
  await pressButton('Choose a CSV file');
  await screen.findByRole('button', {
    name: 'Choose another file',
    disabled: false,
  });
  return { platform, server };
}

const queryImportButton = () =>
  screen.queryByRole('button', { name: 'Import and invite' });

test('choosing a file previews it without importing', async () => {
  const { server } = await previewFile(buildImportPlan());

  expect(screen.getByText('Priya Nair · 307')).toBeOnTheScreen();
  expect(server.getRequests(IMPORT_ROUTE)).toEqual([]);
});

test('confirming imports the previewed file', async () => {
  const { server } = await previewFile(buildImportPlan());

  await pressButton('Import and invite');

  await screen.findByText('Import complete. 1 resident invited.');
  expect(await waitForRequestBody(server, IMPORT_ROUTE)).toContain(
    FILE_CONTENT,
  );
});

test('a problem is listed by row and prevents the import', async () => {
  await previewFile(
    buildImportPlan({
      problems: [{ rowNumber: 7, kind: 'email_invalid', value: 'maya@' }],
    }),
  );

  expect(screen.getByText('Row 7')).toBeOnTheScreen();
  expect(screen.getByText("“maya@” isn't a valid email.")).toBeOnTheScreen();
  expect(queryImportButton()).toBeNull();
});

test('a file that adds nothing offers no import', async () => {
  const [row] = buildImportPlan().rows;

  await previewFile(
    buildImportPlan({
      newUnits: [],
      rows: [{ ...row, action: 'skip_existing' }],
    }),
  );

  expect(screen.getByText('Nothing new to import')).toBeOnTheScreen();
  expect(queryImportButton()).toBeNull();
});

test('a refused second file replaces the first preview', async () => {
  const { server } = await previewFile(buildImportPlan());
  server.stubError(PREVIEW_ROUTE, 422, 'import_malformed', { rowNumber: 3 });

  await pressButton('Choose another file');

  await screen.findByText(/We couldn't read row 3/);
  expect(queryImportButton()).toBeNull();
});
