import { fireEvent, screen } from '@testing-library/react-native';
import { AppText, ListRow, PagedList } from '../../src/presentation/components';
import { renderComponent } from './renderComponent';

const ITEMS = [
  { id: 'first', day: 'Today' },
  { id: 'second', day: 'Today' },
  { id: 'third', day: 'Yesterday' },
];

function renderList(items: typeof ITEMS | undefined, overrides: object = {}) {
  const query = {
    data: items,
    isError: false,
    fetchStatus: 'idle' as const,
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  renderComponent(
    <PagedList
      query={query}
      items={items ?? []}
      getSectionTitle={item => item.day}
      renderItem={item => <ListRow title={item.id} />}
      emptyState={<AppText>No rows</AppText>}
    />,
  );
  return query;
}

test('a skeleton shows while nothing is cached', () => {
  renderList(undefined, { fetchStatus: 'fetching' });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('an offline list with nothing cached is not reported as empty', () => {
  renderList(undefined, { fetchStatus: 'paused' });

  expect(screen.getByText('Nothing saved on this phone yet')).toBeOnTheScreen();
});

test('a failed first load can be retried', () => {
  const query = renderList(undefined, { isError: true });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('cached rows stay after a failed refetch', async () => {
  renderList(ITEMS, { isError: true });

  expect(await screen.findByText('first')).toBeOnTheScreen();
});

test('consecutive rows share one section heading', async () => {
  renderList(ITEMS);

  expect(await screen.findAllByRole('heading')).toHaveLength(2);
});

test.each([
  ['idle', true],
  ['fetching', false],
])(
  'at the end of a list that is %s, loading the next page is %s',
  async (fetchStatus, isExpected) => {
    const query = renderList(ITEMS, { hasNextPage: true, fetchStatus });

    fireEvent(await screen.findByText('third'), 'endReached');

    expect(query.fetchNextPage.mock.calls.length > 0).toBe(isExpected);
  },
);
