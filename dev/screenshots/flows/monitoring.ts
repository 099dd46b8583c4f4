import {
  captureScreen,
  type Flow,
  goBack,
  openOffice,
  pressControl,
  pressEntity,
  scrollVertically,
  selectTab,
} from '../steps';

export const MONITORING_FLOWS: Flow[] = [
  {
    name: 'energy',
    role: 'owner',
    steps: [
      openOffice,
      selectTab('energy.tabLabel'),
      captureScreen('energy'),
      scrollVertically(),
      captureScreen('energy-bottom'),
    ],
  },
  {
    name: 'alerts and cameras',
    role: 'owner',
    steps: [
      pressEntity('Green Basket Market'),
      selectTab('alerts.title'),
      captureScreen('alerts'),
      ({ app }) =>
        app
          .getText(/Motion sensor/)
          .first()
          .click(),
      captureScreen('alert-detail'),
      goBack,
      pressControl('alerts.cameras'),
      captureScreen('cameras'),
      pressEntity('Dock camera'),
      captureScreen('camera-view'),
    ],
  },
];
