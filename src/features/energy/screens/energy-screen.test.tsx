import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderEnergyScreen } from '@/features/energy/test-utils';
import { pressButton, selectOption } from '@/lib/input-test-utils';
import {
  buildApiError,
  buildEnergyPoint,
  buildEnergyPolicy,
  buildMeterUse,
  buildSite,
  NO_SAVINGS,
} from '@dev/fake-api';

const currentWeek = { lastDate: '2027-01-10', previousDate: '2027-01-03' };
const previousWeek = {
  firstDate: '2026-12-28',
  lastDate: '2027-01-03',
  nextDate: '2027-01-04',
  isSoFar: false,
  savingsPercent: 25,
};
const subMeter = buildMeterUse({
  id: 'meter-2',
  name: 'Pantry',
  isSubMeter: true,
  kwh: 15,
  sharePercent: 25,
});
const meters = [buildMeterUse(), subMeter];

const getLastQuery = (api, operationId = 'getEnergy') => api.getRequests(operationId).at(-1).query;
const renderWeeks = () => renderEnergyScreen(({ date }) => (date ? previousWeek : currentWeek));

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-07T14:20:00+07:00') }));

describe('savings', () => {
  it('shows the percentage with the figures that produced it', async () => {
    await renderEnergyScreen({ savedAmount: 12, currency: 'USD' });

    expect(await screen.findByText('40% saved so far')).toBeOnTheScreen();
    for (const text of ['40 kWh less than the baseline', '60', '100', '$12.00']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows use above the baseline as an extra cost', async () => {
    await renderEnergyScreen({
      savedKwh: -12,
      savingsPercent: -12,
      savedAmount: -3,
      currency: 'USD',
    });

    expect(await screen.findByText('12% more used so far')).toBeOnTheScreen();
    expect(screen.getByText('$3.00')).toBeOnTheScreen();
    expect(screen.getByText('extra cost')).toBeOnTheScreen();
  });

  it('states the use that the comparison excludes', async () => {
    await renderEnergyScreen({ actualKwh: 75 });

    expect(await screen.findByText(/^75 kWh used in all.*leaves out 15 kWh/)).toBeOnTheScreen();
  });

  it('explains the calculation', async () => {
    const site = buildSite({ energyPolicy: buildEnergyPolicy({ tariffPerKwh: 0.3125 }) });
    await renderEnergyScreen(
      {
        comparedDayCount: 3,
        baselineKwh: 240,
        savedKwh: 180,
        savingsPercent: 75,
        savedAmount: 56.25,
        currency: 'USD',
      },
      { data: { sites: [site] } },
    );

    await pressButton('How this is calculated');

    expect(await screen.findByText('180 ÷ 240 = 75%')).toBeOnTheScreen();
    expect(
      screen.getByText('100 kWh a day × 2 days, plus 40 kWh for today so far'),
    ).toBeOnTheScreen();
    expect(screen.getByText('180 kWh × 0.3125 USD per kWh')).toBeOnTheScreen();
  });
});

it('distinguishes complete, missing, partial, current and future bars', async () => {
  const cases = [
    [{ baselineKwh: 100 }, '60 kWh · baseline 100'],
    [{ kwh: null }, 'No data'],
    [{ kwh: 20, isPartial: true }, '20 kWh, incomplete'],
    [{ kwh: 30, isPartial: true }, '30 kWh so far'],
    [{ kwh: null }, 'Still to come'],
  ];
  const series = cases.map(([point], index) =>
    buildEnergyPoint({ ...point, start: `2027-01-0${4 + index}T00:00:00+07:00` }),
  );
  await renderEnergyScreen({ ...currentWeek, series });
  const chart = await screen.findByLabelText('Energy use, 4–10 Jan');

  for (const [, expectedText] of cases) {
    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart).toHaveAccessibilityValue({ text: new RegExp(expectedText) });
  }
});

describe('periods', () => {
  it('keeps the figures with their dates until the previous week has loaded', async () => {
    const { api } = await renderWeeks();
    await screen.findByText('40% saved so far');
    const releaseResponse = api.delay('getEnergy');

    await pressButton('Previous week');

    expect(screen.getByText('40% saved so far')).toBeOnTheScreen();
    expect(screen.getByLabelText('4–10 Jan · All meters')).toBeBusy();
    releaseResponse();
    expect(await screen.findByText('25% saved')).toBeOnTheScreen();
    expect(screen.getByLabelText('Previous week')).toBeDisabled();
  });

  it('polls after returning to the current week', async () => {
    const { api } = await renderWeeks();
    await pressButton('Previous week');
    await screen.findByText('25% saved');
    await pressButton('Next week');
    const requestCount = api.getRequests('getEnergy').length;

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(api.getRequests('getEnergy').length).toBeGreaterThan(requestCount);
    expect(getLastQuery(api)).toEqual({ period: 'week' });
  });

  it('loads the month', async () => {
    const { api } = await renderWeeks();

    await selectOption('Month');

    expect(await screen.findByText('January 2027 · All meters')).toBeOnTheScreen();
    expect(getLastQuery(api)).toEqual({ period: 'month' });
  });

  it('offers the current week when an earlier one fails to load', async () => {
    const { api } = await renderWeeks();
    await screen.findByText('40% saved so far');
    api.fail('getEnergy', buildApiError(500, 'error'));
    await pressButton('Previous week');

    await pressButton('Back to this week');

    expect(await screen.findByText('40% saved so far')).toBeOnTheScreen();
  });
});

describe('meters', () => {
  it('lists shares and marks sub-meters', async () => {
    await renderEnergyScreen({ meters });

    expect(await screen.findByRole('button', { name: /Pantry/ })).toHaveTextContent(
      /15 kWh.*25% of use.*Sub-meter/,
    );
  });

  it('shows one meter without savings', async () => {
    await renderEnergyScreen(({ meterId }) => ({
      meters,
      ...(meterId === subMeter.id && { ...NO_SAVINGS, actualKwh: 15 }),
    }));

    await pressButton(/All meters/);
    await selectOption(/Pantry/);

    expect(await screen.findByText('15 kWh used so far')).toBeOnTheScreen();
    expect(screen.getByText(/^The baseline is for the whole site/)).toBeOnTheScreen();
  });
});

it('exports the displayed period', async () => {
  const { api, adapters } = await renderWeeks();
  await pressButton('Previous week');
  await screen.findByText('25% saved');

  await pressButton('Export CSV');

  await waitFor(() =>
    expect(adapters.shareFile).toHaveBeenCalledWith({
      fileName: 'energy-2026-12-28-2027-01-03.csv',
      mimeType: 'text/csv',
      content: '\uFEFFTime,Used (kWh)\r\n',
    }),
  );
  expect(getLastQuery(api, 'exportEnergy')).toEqual({ period: 'week', date: '2026-12-28' });
});
