import {
  captureScreen,
  closeSheet,
  EMPTY_PAGE,
  type Flow,
  goBack,
  openOffice,
  pressControl,
  pressEntity,
  scrollVertically,
  selectTab,
  type Step,
  stubApi,
  visitSheet,
  waitForText,
} from '../steps';

const openIntrusion: Step = ({ app, translateKey }) =>
  app.getCard(translateKey('alerts.titles.intrusion', { name: 'Records room' })).click();

const waitForReport: Step = ({ page }) =>
  page.locator('[aria-busy="true"]').first().waitFor({ state: 'detached' });

export const MONITORING_FLOWS: Flow[] = [
  {
    name: 'energy report',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('energy.tabLabel'),
      captureScreen('energy'),
      pressControl('energy.periods.day.label'),
      captureScreen('energy-day', waitForReport),
      pressControl('energy.periods.month.label'),
      pressControl('energy.periods.month.previous'),
      captureScreen('energy-month', waitForReport),
      ...visitSheet('energy.calculation.title', 'calculation-sheet'),
      scrollVertically(3000),
      captureScreen('energy-bottom'),
      selectTab('settings.title'),
      pressControl('energyPolicy.title'),
      pressControl('energyPolicy.measurement.start'),
      captureScreen('manual-mode-sheet'),
      closeSheet,
      scrollVertically(3000),
      captureScreen('energy-policy-bottom'),
    ],
  },
  {
    name: 'energy baseline',
    role: 'owner',
    steps: [
      pressEntity('Riverside Car Park'),
      selectTab('energy.tabLabel'),
      captureScreen('state-no-baseline'),
      selectTab('settings.title'),
      pressControl('energyPolicy.title'),
      captureScreen('energy-policy-read-only'),
    ],
  },
  {
    name: 'alerts and cameras',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('alerts.title'),
      captureScreen('alerts'),
      openIntrusion,
      captureScreen('alert-detail'),
      goBack,
      pressControl('alerts.states.cleared'),
      captureScreen('alerts-cleared'),
      pressControl('alerts.cameras'),
      captureScreen('cameras'),
      pressEntity('Records room camera'),
      captureScreen('camera-view', waitForText('cameras.live')),
      pressEntity('Entrance camera'),
      captureScreen('state-camera-unavailable', waitForText('cameras.unavailable.title')),
    ],
  },
  {
    name: 'acknowledged faults',
    role: 'owner',
    setup: [stubApi('GET', '/alerts?*state=open*', (route) => route.fulfill({ json: EMPTY_PAGE }))],
    steps: [
      openOffice,
      selectTab('alerts.title'),
      captureScreen('state-acknowledged-faults', waitForText('alerts.empty.faults.title')),
    ],
  },
  {
    name: 'no meters or cameras',
    role: 'owner',
    setup: [
      stubApi('GET', '/sites/*/devices', (route) => route.fulfill({ json: [] })),
      stubApi('GET', '/sites/*/energy?*', async (route) => {
        const report = await (await route.fetch()).json();
        await route.fulfill({
          json: { ...report, meters: [], actualKwh: null, previousDate: null },
        });
      }),
    ],
    steps: [
      openOffice,
      selectTab('energy.tabLabel'),
      captureScreen('state-no-meter'),
      selectTab('alerts.title'),
      pressControl('alerts.cameras'),
      captureScreen('state-empty-cameras'),
    ],
  },
];
