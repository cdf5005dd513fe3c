import { screen } from '@testing-library/react-native';
import { getButton, getHeading, getNames, getSharedCsv, queryButton } from '../support/queries';
import { renderTab } from '../support/renderApp';
import { press, selectOption } from '../support/userActions';

const SALES = [
  {
    lines: [{ description: 'Book', unitPriceMinor: 200, quantity: 3 }],
    localTime: '2027-05-14T09:00',
  },
  { lines: [{ description: 'Lamp', unitPriceMinor: 400, seller: 'Ben' }] },
];

const openReports = (seed = {}) => renderTab('Reports', { sales: SALES, ...seed });
const getCards = () => getNames('group', /^(Total revenue|Sales|Average sale),/);

describe('Reports', () => {
  it('has an empty state without Export', async () => {
    await openReports({ sales: [] });

    expect(getHeading('No data for this period')).toBeOnTheScreen();
    expect(getButton('Export')).toBeDisabled();
  });

  it('shows the cards for all days', async () => {
    await openReports();

    expect(getCards()).toEqual(['Total revenue, $10.00', 'Sales, 2', 'Average sale, $5.00']);
  });

  it('limits the cards to the selected day', async () => {
    await openReports();

    await selectOption('Fri, May 14');

    expect(getCards()).toEqual(['Total revenue, $6.00', 'Sales, 1', 'Average sale, $6.00']);
  });

  it('lists the top items by quantity', async () => {
    await openReports();

    expect(getNames('group', / sold, /)).toEqual(['Book, 3 sold, $6.00', 'Lamp, 1 sold, $4.00']);
  });

  it('describes each column of the daily chart for screen readers', async () => {
    await openReports();

    expect(getNames('img')).toEqual(['Sat, May 15, $4.00, 1 sale', 'Fri, May 14, $6.00, 1 sale']);
  });

  it('charts ten sellers and lists all of them on request', async () => {
    const sellers = [...'ABCDEFGHIJK'];
    const lines = sellers.map((seller, index) => ({ seller, unitPriceMinor: 1100 - index * 100 }));
    await openReports({ sellers, sales: [{ lines }] });
    expect(queryButton('K, 1 sale, $1.00')).toBeNull();

    await press('Show all 11 sellers');

    expect(getButton('K, 1 sale, $1.00')).toBeOnTheScreen();
  });

  it("keeps a hidden seller's earnings in the chart, the export and End of day", async () => {
    const services = await openReports({ hiddenSellers: ['Ben'] });

    expect(getButton('Ben, 1 sale, $4.00')).toBeOnTheScreen();
    await press('Export');
    expect(getSharedCsv(services).rows).toContain(
      '2,2027-05-15 10:00:00,Ben,Lamp,4.00,1,4.00,4.00,4.00,0.00',
    );
    await press('End of day');
    expect(getButton('Pay out $4.00, Ben')).toBeOnTheScreen();
  });
});

describe('Export', () => {
  it('follows the day filter', async () => {
    const services = await openReports();

    await selectOption('Fri, May 14');
    await press('Export');

    const { fileName, rows } = getSharedCsv(services);
    expect(fileName).toBe('Spring-Sale_2027-05-14.csv');
    expect(rows.slice(1)).toEqual(['1,2027-05-14 09:00:00,Ana,Book,2.00,3,6.00,6.00,6.00,0.00']);
  });

  it('is busy while the file is written', async () => {
    const { files } = await openReports();
    files.writeCacheFile.mockReturnValue(new Promise(() => undefined));

    await press('Export');

    expect(getButton('Export')).toBeBusy();
  });

  it('reports a failed write and shares nothing', async () => {
    const { files, sharing } = await openReports();
    files.writeCacheFile.mockRejectedValue(new Error('ENOENT'));

    await press('Export');

    expect(screen.getByText('Export failed, try again')).toBeOnTheScreen();
    expect(sharing.shareCsvFile).not.toHaveBeenCalled();
  });

  it('reports a share sheet that fails to open, and can be retried', async () => {
    const { sharing } = await openReports();
    sharing.shareCsvFile.mockRejectedValue(new Error('No activity'));

    await press('Export');

    expect(screen.getByText('Export failed, try again')).toBeOnTheScreen();
    expect(getButton('Export')).toBeEnabled();
  });
});
