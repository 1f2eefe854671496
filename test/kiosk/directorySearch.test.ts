import {
  buildDirectoryIndex,
  searchDirectory,
} from '../../src/domain/kioskDirectory';
import { getInitials } from '../../src/domain/words';
import { buildDirectoryEntry } from '../factories/kiosk';

const INDEX = buildDirectoryIndex([
  buildDirectoryEntry('1204', 'M. Chen'),
  buildDirectoryEntry('120', 'J. Bancote'),
  buildDirectoryEntry('307', 'É. Côté'),
  buildDirectoryEntry('13', 'Côté-Lavoie'),
  buildDirectoryEntry('0905', 'S. O’Brien'),
  buildDirectoryEntry('PH-2', 'Francœur'),
  buildDirectoryEntry('410', 'T. Đặng'),
  buildDirectoryEntry('411', '王芳'),
  buildDirectoryEntry('600', '600'),
]);

function listTitles(query: string) {
  return searchDirectory(INDEX, query).map(({ kind, entry }) =>
    kind === 'name' ? entry.directoryName : `Unit ${entry.label}`,
  );
}

test('cote finds Côté, before names that only contain it', () => {
  expect(listTitles('cote')).toEqual(['É. Côté', 'Côté-Lavoie', 'J. Bancote']);
});

test.each([
  ['CHEN', 'M. Chen'],
  ['chén', 'M. Chen'],
  ['Maya Chen', 'M. Chen'],
  ['Chen, Maya', 'M. Chen'],
  ['cote lavoie', 'Côté-Lavoie'],
  ['cotelavoie', 'Côté-Lavoie'],
  ['lavoie cote', 'Côté-Lavoie'],
  ['obrien', 'S. O’Brien'],
  ["o'brien", 'S. O’Brien'],
  ['francoeur', 'Francœur'],
  ['dang', 'T. Đặng'],
  ['王', '王芳'],
])('%s finds the name %s', (query, expectedName) => {
  expect(listTitles(query)).toEqual([expectedName]);
});

test.each([
  ['307', 'Unit 307'],
  ['#307', 'Unit 307'],
  ['app. 307', 'Unit 307'],
  ['905', 'Unit 0905'],
  ['0905', 'Unit 0905'],
  ['ph2', 'Unit PH-2'],
])('%s finds %s without its name', (query, expectedTitle) => {
  expect(listTitles(query)).toEqual([expectedTitle]);
});

test.each(['Maya', 'Daniel Chen'])('%s does not find M. Chen', query => {
  expect(listTitles(query)).toEqual([]);
});

test('units are listed in numeric order', () => {
  expect(listTitles('1')).toEqual(['Unit 13', 'Unit 120', 'Unit 1204']);
});

test('a name with a unit number does not confirm where someone lives', () => {
  expect(listTitles('cote 307')).toEqual([]);
});

test('browsing lists names alphabetically, ignoring initials', () => {
  expect(listTitles('').slice(0, 4)).toEqual([
    'J. Bancote',
    'M. Chen',
    'É. Côté',
    'Côté-Lavoie',
  ]);
});

test('browsing ends with the units that have no name', () => {
  expect(listTitles('').at(-1)).toBe('Unit 600');
});

test.each([
  ['É. Côté', 'ÉC'],
  ['Côté-Lavoie', 'CL'],
  ['Francœur', 'F'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
